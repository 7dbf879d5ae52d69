import {useNavigation} from '@react-navigation/native';
import {formatCount} from '../../utils/plural';
import {useServices} from '../services_context';
import {useTaskRunner} from './use_task_runner';

const MAX_LISTED_FILES = 20;

function describeSkippedFiles(skippedFiles) {
  const lines = skippedFiles
    .slice(0, MAX_LISTED_FILES)
    .map(({name, reason}) => `${name}: ${reason}`);
  if (skippedFiles.length > MAX_LISTED_FILES) {
    lines.push(`And ${skippedFiles.length - MAX_LISTED_FILES} more.`);
  }
  return lines.join('\n');
}

/** Returns the actions that bring a file into the app. They never reject. */
export function useImportActions() {
  const {dialogs, importer, incomingFiles, messageStore} = useServices();
  const navigation = useNavigation();
  const runTask = useTaskRunner();

  /** Runs `work(source, task)` on the source that `sourcePromise` resolves to. */
  async function runImport(sourcePromise, work) {
    try {
      const source = await sourcePromise;
      return source && (await runTask('Importing', task => work(source, task)));
    } catch (error) {
      messageStore.showError(error, 'Couldn’t import that file. Try again.');
      return null;
    }
  }

  async function importFile(sourcePromise) {
    const result = await runImport(sourcePromise, (source, task) =>
      importer.importFile(source, task),
    );
    if (!result) {
      return;
    }
    const {notes, skippedFiles} = result;
    navigation.navigate('NoteEditor', {noteKey: notes[0].key});
    if (notes.length > 1) {
      messageStore.showToast(`Imported ${formatCount(notes.length, 'note')}`);
    }
    if (skippedFiles.length > 0) {
      await dialogs.showAlert({
        title: `Imported, except for ${formatCount(skippedFiles.length, 'file')}`,
        message: describeSkippedFiles(skippedFiles),
      });
    }
  }

  return {
    importPickedFile: () => importFile(incomingFiles.pickFile()),
    importOpenedUrl: url => importFile(incomingFiles.resolveUrl(url)),
    insertPickedRecording: note =>
      runImport(incomingFiles.pickFile(), (source, task) =>
        importer.insertRecording(source, note, task),
      ),
  };
}
