import {useFocusEffect, useIsFocused} from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import Plus from 'lucide-react-native/icons/plus';
import {observer} from 'mobx-react';
import {useCallback} from 'react';
import {StyleSheet} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {IconButton} from '../../components/controls/icon_button';
import {useAndroidBack} from '../../components/controls/use_android_back';
import {LargeHeader} from '../../components/layout/large_header';
import {Screen} from '../../components/layout/screen';
import {Breadcrumb} from '../../components/notes/breadcrumb';
import {NoteList} from '../../components/notes/note_list';
import {NoteListStatus} from '../../components/notes/note_list_status';
import {NoteSearch} from '../../components/notes/note_search';
import {useCreateNote} from '../../components/notes/use_create_note';
import {useServices} from '../../components/services_context';
import {getParentPath} from '../../utils/paths';

const NoteIndexHeader = observer(function NoteIndexHeader() {
  const {noteListStore, locationStore, recorderStore} = useServices();
  const {directoryPath, selectDirectory} = noteListStore;
  const createNote = useCreateNote();

  useAndroidBack(useIsFocused() && directoryPath !== '', () =>
    selectDirectory(getParentPath(directoryPath)),
  );

  return (
    <>
      <LargeHeader title="Notes">
        <IconButton
          label="Record an idea"
          icon={Mic}
          color="text"
          background="fill"
          onPress={() => recorderStore.startRecording({directoryPath})}
        />
        <IconButton
          label="New note"
          icon={Plus}
          color="onAccent"
          background="accent"
          onPress={createNote}
        />
      </LargeHeader>
      <Breadcrumb
        rootLabel={locationStore.label}
        directoryPath={directoryPath}
        onSelect={selectDirectory}
      />
    </>
  );
});

export const NoteIndexScreen = observer(function NoteIndexScreen() {
  const {noteStore, noteListStore} = useServices();
  const {directoryNotes, visibleNotes, query} = noteListStore;
  const isReady = noteStore.status === 'ready';
  const isSearchable = isReady && (directoryNotes.length > 0 || query !== '');

  useFocusEffect(
    useCallback(() => noteListStore.refreshToday(), [noteListStore]),
  );

  return (
    <Screen header={<NoteIndexHeader />}>
      {isSearchable && <NoteSearch />}
      {isReady && visibleNotes.length > 0 ? (
        <NoteList />
      ) : (
        <KeyboardAvoidingView behavior="padding" style={styles.status}>
          <NoteListStatus />
        </KeyboardAvoidingView>
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({status: {flex: 1}});
