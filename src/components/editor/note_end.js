import {observer} from 'mobx-react';
import {Pressable, StyleSheet, View} from 'react-native';
import {TEXT_MARGIN} from '../../theme/metrics';
import {AppText} from '../controls/app_text';

/** The space below a note, which moves the caret to the end when pressed. */
export const NoteEnd = observer(function NoteEnd({editor}) {
  const {sections, caret, isReadMode} = editor;
  if (isReadMode) {
    return <View style={styles.end} />;
  }
  // Such a note shows no input, and so no input's placeholder.
  const hasOnlyTokens =
    !caret.input &&
    sections.length > 1 &&
    sections.every(({input}) => !input.content.hasText);
  return (
    <Pressable
      role="button"
      aria-label="Continue writing"
      onPress={() => editor.text.focusEnd()}
      style={styles.end}>
      {hasOnlyTokens && (
        <AppText variant="body" color="textSecondary">
          Start writing
        </AppText>
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  end: {flexGrow: 1, minHeight: 120, paddingHorizontal: TEXT_MARGIN},
});
