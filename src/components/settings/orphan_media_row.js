import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {CARD_MARGIN} from '../../theme/metrics';
import {RecordingChip} from '../chips/recording_chip';
import {TabChip} from '../chips/tab_chip';
import {NotePickerSheet} from '../notes/note_picker_sheet';
import {useServices} from '../services_context';
import {useShareActions} from '../share/use_share_actions';
import {useShowSheet} from '../sheets/sheet_host';

const TYPE_NAMES = {audio: 'recording', tab: 'tab'};

function useOrphanMenuActions(token) {
  const {noteStore, mediaStore, messageStore, dialogs} = useServices();
  const {getTokenShareAction} = useShareActions();
  const showSheet = useShowSheet();
  const typeName = TYPE_NAMES[token.type];
  const mediaName = mediaStore.getMediaName(token);

  async function addToNote() {
    const choice = await showSheet(NotePickerSheet);
    if (choice === null) {
      return;
    }
    try {
      const note =
        choice.note ?? (await noteStore.createNote({title: mediaName}));
      // A failed save shows its own banner.
      if (await noteStore.addToken(note, token)) {
        messageStore.showToast(`Added to “${note.title}”`);
      }
    } catch (error) {
      messageStore.showError(error, `Couldn’t add the ${typeName}.`);
    }
  }

  async function deleteMedia() {
    const isConfirmed = await dialogs.confirm({
      title: mediaName ? `Delete “${mediaName}”?` : `Delete this ${typeName}?`,
      message: 'This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      const {isDeleted} = await mediaStore.deleteMedia(token);
      if (!isDeleted) {
        messageStore.showToast(`Kept the ${typeName}, because a note uses it.`);
      }
    } catch (error) {
      messageStore.showError(error, `Couldn’t delete the ${typeName}.`);
    }
  }

  return [
    {
      title: 'Add to a note',
      symbol: 'note.text.badge.plus',
      onPress: addToNote,
    },
    getTokenShareAction(token),
    {
      title: 'Delete',
      symbol: 'trash',
      isDestructive: true,
      onPress: deleteMedia,
    },
  ];
}

/** The chip of a recording or tab that no note references. */
export const OrphanMediaRow = observer(function OrphanMediaRow({token}) {
  const navigation = useNavigation();
  const menuActions = useOrphanMenuActions(token);
  return (
    <View style={styles.row}>
      {token.type === 'audio' ? (
        <RecordingChip recordingId={token.id} menuActions={menuActions} />
      ) : (
        <TabChip
          tabId={token.id}
          menuActions={menuActions}
          onPress={() => navigation.navigate('TabEditor', {tabId: token.id})}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {paddingHorizontal: CARD_MARGIN, paddingBottom: 10},
});
