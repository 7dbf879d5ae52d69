import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {formatDateHeading} from '../../utils/dates';
import {LongPressMenu} from '../controls/long_press_menu';
import {SectionHeading} from '../layout/section';
import {useServices} from '../services_context';
import {NoteCard} from './note_card';
import {SwipeToDelete} from './swipe_to_delete';
import {useNoteActions} from './use_note_actions';

/**
 * One note of the list, under a date heading if `previousNote` has another one.
 * Deciding that here spares the list a pass over all notes on each update.
 */
export const NoteRow = observer(function NoteRow({
  note,
  previousNote,
  openRowRef,
}) {
  const {noteListStore} = useServices();
  const navigation = useNavigation();
  const {deleteNote, getMenuActions} = useNoteActions();
  const [heading, previousHeading] = [note, previousNote].map(
    each => each && formatDateHeading(each.modifiedAt, noteListStore.today),
  );

  function openNote() {
    Keyboard.dismiss();
    openRowRef.current?.close();
    navigation.navigate('NoteEditor', {noteKey: note.key});
  }

  return (
    <View style={styles.row}>
      {heading !== previousHeading && (
        <SectionHeading>{heading}</SectionHeading>
      )}
      <SwipeToDelete
        itemKey={note.key}
        openRowRef={openRowRef}
        onDelete={() => deleteNote(note)}>
        {isRevealed => (
          <LongPressMenu actions={getMenuActions(note)}>
            {targetProps => (
              <NoteCard
                note={note}
                onPress={isRevealed ? undefined : openNote}
                {...targetProps}
              />
            )}
          </LongPressMenu>
        )}
      </SwipeToDelete>
    </View>
  );
});

const styles = StyleSheet.create({row: {paddingBottom: 8}});
