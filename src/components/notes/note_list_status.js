import SearchX from 'lucide-react-native/icons/search-x';
import {observer} from 'mobx-react';
import {getBaseName} from '../../utils/paths';
import {Button} from '../controls/button';
import {EmptyState} from '../layout/empty_state';
import {LoadingState} from '../layout/loading_state';
import {useServices} from '../services_context';
import {NoteIllustration} from './note_illustration';
import {ScanErrorState} from './scan_error_state';

/** Says why the list has no rows, and what to do next. */
export const NoteListStatus = observer(function NoteListStatus() {
  const {noteStore, noteListStore, searchStore} = useServices();
  const {directoryPath, isSearching, query} = noteListStore;

  if (noteStore.status === 'loading') {
    return <LoadingState message="Loading your notes…" />;
  }
  if (noteStore.status === 'error') {
    return <ScanErrorState />;
  }
  if (!isSearching) {
    return (
      <EmptyState
        illustration={<NoteIllustration />}
        message="No notes yet. Tap + to start writing."
      />
    );
  }
  if (!searchStore.isComplete) {
    return <LoadingState message="Still searching…" />;
  }
  const isInRoot = directoryPath === '';
  return (
    <EmptyState
      icon={SearchX}
      title="No results"
      message={
        isInRoot
          ? `No note has “${query.trim()}”. Check the spelling, or try fewer words.`
          : `No note in ${getBaseName(directoryPath)} has “${query.trim()}”.`
      }>
      {!isInRoot && (
        <Button
          label="Search all notes"
          variant="secondary"
          onPress={() => noteListStore.selectDirectory('')}
        />
      )}
    </EmptyState>
  );
});
