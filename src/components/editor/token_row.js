import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {CARD_MARGIN} from '../../theme/metrics';
import {RecordingChip} from '../chips/recording_chip';
import {TabChip} from '../chips/tab_chip';
import {useShareActions} from '../share/use_share_actions';

/** The chip of one token, with the note's actions in its menu. */
export const TokenRow = observer(function TokenRow({
  editor,
  section,
  index,
  onRemove,
}) {
  const navigation = useNavigation();
  const {getTokenShareAction} = useShareActions();
  const {note} = editor.noteDocument;
  const {input, token, tokenKey} = section;
  const {type, id} = token;
  const {sections} = editor;
  const canMoveUp = index > 0 || input.content.hasText;
  const canMoveDown =
    index < sections.length - 2 || sections.at(-1).input.content.hasText;

  const editActions = [
    // The gap above the chip does the same, but is under the 44 pt touch target.
    !editor.isReadMode &&
      !input.content.hasText && {
        title: 'Add text above',
        symbol: 'text.cursor',
        onPress: () => editor.text.focusBlockEnd(input),
      },
    {
      title: 'Move up',
      symbol: 'arrow.up',
      isDisabled: !canMoveUp,
      onPress: () => editor.tokens.move(tokenKey, -1),
    },
    {
      title: 'Move down',
      symbol: 'arrow.down',
      isDisabled: !canMoveDown,
      onPress: () => editor.tokens.move(tokenKey, 1),
    },
    {
      title: 'Remove',
      symbol: 'trash',
      isDestructive: true,
      onPress: () => onRemove({token, tokenKey}),
    },
  ];
  const chipProps = {
    isSelected: editor.caret.selectedTokenKey === tokenKey,
    menuActions: [
      getTokenShareAction(token, note),
      ...(editor.isReadOnly ? [] : editActions.filter(Boolean)),
    ],
  };

  async function openTab() {
    await editor.finishEditing();
    navigation.navigate('TabEditor', {tabId: id, noteKey: note.key});
  }

  return (
    <View style={styles.row}>
      {type === 'audio' ? (
        <RecordingChip recordingId={id} {...chipProps} />
      ) : (
        <TabChip
          tabId={id}
          isExpanded={editor.isReadMode}
          onPress={openTab}
          {...chipProps}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({row: {marginHorizontal: CARD_MARGIN}});
