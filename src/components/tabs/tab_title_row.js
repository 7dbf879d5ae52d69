import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import Square from 'lucide-react-native/icons/square';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {findBarRange, MAX_NAME_LENGTH} from '../../formats/tabs/tab';
import {CARD_MARGIN, TEXT_MARGIN, TOUCH_TARGET} from '../../theme/metrics';
import {AppTextInput} from '../controls/app_text_input';
import {IconButton} from '../controls/icon_button';

/** The name of the tab, with its repeat and play buttons. */
export const TabTitleRow = observer(function TabTitleRow({editor, player}) {
  const {draft} = editor;

  function togglePlayback() {
    editor.endEntry();
    if (player.isPlaying) {
      player.stop();
    } else {
      player.play();
    }
  }

  function playFromSelectedBar() {
    editor.endEntry();
    player.play(findBarRange(draft.columns, draft.selection.columnIndex).start);
  }

  function toggleRepeat() {
    editor.endEntry();
    player.toggleRepeat();
  }

  return (
    <View style={styles.row}>
      <AppTextInput
        label="Tab name"
        variant="noteTitle"
        placeholder="Untitled tab"
        returnKeyType="done"
        maxLength={MAX_NAME_LENGTH}
        isCompact
        value={draft.fields.name}
        onChangeText={name => editor.setName(name)}
        onFocus={() => editor.endEntry()}
        style={styles.name}
      />
      <IconButton
        label="Repeat"
        role="switch"
        aria-checked={player.isRepeating}
        icon={Repeat}
        iconSize={20}
        color={player.isRepeating ? 'accent' : 'textSecondary'}
        background={player.isRepeating ? 'accentTint' : undefined}
        onPress={toggleRepeat}
      />
      <IconButton
        label={player.isPlaying ? 'Stop tab' : 'Play tab'}
        icon={player.isPlaying ? Square : Play}
        iconSize={18}
        isFilled
        color="onAccent"
        background="accent"
        longPressAction={{
          label: 'Play from the selected bar',
          onPress: playFromSelectedBar,
        }}
        onPress={togglePlayback}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    paddingBottom: 2,
    paddingLeft: TEXT_MARGIN,
    paddingRight: CARD_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  name: {flex: 1, minWidth: 0, minHeight: TOUCH_TARGET, padding: 0},
});
