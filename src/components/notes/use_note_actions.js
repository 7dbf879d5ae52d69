import {MAX_TITLE_LENGTH} from '../../formats/notes/note_names';
import {formatCount} from '../../utils/plural';
import {useDirectoryActions} from '../directories/use_directory_actions';
import {useServices} from '../services_context';
import {useShareActions} from '../share/use_share_actions';
import {useShowSheet} from '../sheets/sheet_host';
import {TextPromptSheet} from '../sheets/text_prompt_sheet';

/** Returns "2 recordings and 1 tab", or '' for a note without media. */
function describeMedia({recordingIds, tabIds}) {
  return [
    recordingIds.length > 0 && formatCount(recordingIds.length, 'recording'),
    tabIds.length > 0 && formatCount(tabIds.length, 'tab'),
  ]
    .filter(Boolean)
    .join(' and ');
}

function buildDeletionDialog(note) {
  const title = `Delete “${note.title}”?`;
  const media = describeMedia(note);
  const toChoice = (label, shouldDeleteMedia) => ({
    label,
    value: {shouldDeleteMedia},
    isDestructive: true,
  });
  if (media === '') {
    return {
      title,
      message: 'This can’t be undone.',
      choices: [toChoice('Delete', false)],
    };
  }
  return {
    title,
    message: `It has ${media}. Files you keep go to “Unused recordings and tabs” in Settings. This can’t be undone.`,
    choices: [
      toChoice('Delete note only', false),
      toChoice('Delete note and files', true),
    ],
  };
}

/** Returns what the user can do to a note, each with its prompt and messages. */
export function useNoteActions() {
  const {noteStore, mediaStore, messageStore, dialogs} = useServices();
  const {getNoteShareActions} = useShareActions();
  const {pickDirectory} = useDirectoryActions();
  const showSheet = useShowSheet();

  function renameNote(note) {
    return showSheet(TextPromptSheet, {
      title: 'Rename note',
      label: 'Title',
      initialValue: note.title,
      maxLength: MAX_TITLE_LENGTH,
      onSubmit: title => noteStore.renameNote(note, title),
    });
  }

  async function moveNote(note) {
    const directory = await pickDirectory({
      subtitle: note.title,
      currentPath: note.directoryPath,
    });
    if (directory === null || directory.path === note.directoryPath) {
      return;
    }
    try {
      await noteStore.moveNote(note, directory.path);
      messageStore.showToast(`Moved to ${directory.name}`);
    } catch (error) {
      messageStore.showError(error, 'Couldn’t move the note.');
    }
  }

  async function deleteMedia(tokens) {
    try {
      const keptCount = await mediaStore.deleteUnreferencedMedia(tokens);
      if (keptCount > 0) {
        messageStore.showToast(
          `Kept ${formatCount(keptCount, 'file')} used in another note.`,
        );
      }
    } catch (error) {
      messageStore.showError(error, 'Couldn’t delete the note’s files.');
    }
  }

  /** Resolves to whether the note was deleted. */
  async function deleteNote(note) {
    const options = await dialogs.choose(buildDeletionDialog(note));
    if (options === null) {
      return false;
    }
    try {
      const tokens = await noteStore.deleteNote(note);
      if (options.shouldDeleteMedia) {
        // Not awaited: the deleted note's editor saves nothing, so it must close now.
        deleteMedia(tokens);
      }
      return true;
    } catch (error) {
      messageStore.showError(error, 'Couldn’t delete the note.');
      return false;
    }
  }

  function getMenuActions(note) {
    return [
      {title: 'Rename', symbol: 'pencil', onPress: () => renameNote(note)},
      {
        title: 'Move to folder',
        symbol: 'folder',
        onPress: () => moveNote(note),
      },
      {
        title: 'Share',
        symbol: 'square.and.arrow.up',
        actions: getNoteShareActions(note),
      },
      {
        title: 'Delete',
        symbol: 'trash',
        isDestructive: true,
        onPress: () => deleteNote(note),
      },
    ];
  }

  return {moveNote, deleteNote, getMenuActions};
}
