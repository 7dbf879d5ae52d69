import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {useServices} from '../services_context';

/** Returns a function that creates a note in the listed directory and opens it. */
export function useCreateNote() {
  const {noteStore, noteListStore, messageStore} = useServices();
  const navigation = useNavigation();
  const isCreatingRef = useRef(false);

  return async function createNote() {
    if (isCreatingRef.current) {
      return;
    }
    isCreatingRef.current = true;
    try {
      const {directoryPath} = noteListStore;
      const note = await noteStore.createNote({directoryPath});
      noteListStore.setQuery('');
      navigation.navigate('NoteEditor', {noteKey: note.key, isNew: true});
    } catch (error) {
      messageStore.showError(error, 'Couldn’t create a note.');
    } finally {
      isCreatingRef.current = false;
    }
  };
}
