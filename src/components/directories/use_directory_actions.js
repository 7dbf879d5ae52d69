import {getUserMessage} from '../../utils/errors';
import {getBaseName} from '../../utils/paths';
import {useServices} from '../services_context';
import {useShowSheet} from '../sheets/sheet_host';
import {TextPromptSheet} from '../sheets/text_prompt_sheet';
import {DirectoryPickerSheet} from './directory_picker_sheet';

/** Returns what the user can do to a directory, each with its prompt and messages. */
export function useDirectoryActions() {
  const {directoryStore, noteListStore, messageStore, dialogs} = useServices();
  const showSheet = useShowSheet();

  /** Resolves to the new directory as {path, name}, or to null on cancel. */
  async function createDirectory(parentPath) {
    let path = null;
    await showSheet(TextPromptSheet, {
      title: 'New folder',
      label: 'Folder name',
      placeholder: parentPath && `Inside ${getBaseName(parentPath)}`,
      submitLabel: 'Create',
      onSubmit: async name => {
        path = await directoryStore.createDirectory(parentPath, name);
      },
    });
    return path && {path, name: getBaseName(path)};
  }

  /** Resolves to a chosen or new directory as {path, name}, or to null on cancel. */
  async function pickDirectory(sheetProps) {
    const choice = await showSheet(DirectoryPickerSheet, sheetProps);
    return choice && (choice.directory ?? createDirectory(''));
  }

  function renameDirectory({path, name}) {
    return showSheet(TextPromptSheet, {
      title: 'Rename folder',
      label: 'Folder name',
      initialValue: name,
      onSubmit: async newName => {
        const newPath = await directoryStore.renameDirectory(path, newName);
        noteListStore.followRename(path, newPath);
      },
    });
  }

  // There is no confirmation, since only an empty directory can be deleted.
  async function deleteDirectory({path, name}) {
    try {
      await directoryStore.deleteDirectory(path);
      messageStore.showToast(`Deleted ${name}`);
    } catch (error) {
      await dialogs.showAlert({
        title: getUserMessage(error, 'Couldn’t delete the folder.'),
        message: `To delete “${name}”, it must hold no notes or other files.`,
      });
    }
  }

  function getMenuActions(directory) {
    const createAction = {
      title: 'New folder inside',
      symbol: 'folder.badge.plus',
      onPress: () => createDirectory(directory.path),
    };
    if (directory.path === '') {
      return [createAction];
    }
    return [
      createAction,
      {
        title: 'Rename',
        symbol: 'pencil',
        onPress: () => renameDirectory(directory),
      },
      {
        title: 'Delete',
        symbol: 'trash',
        isDestructive: true,
        onPress: () => deleteDirectory(directory),
      },
    ];
  }

  return {createDirectory, pickDirectory, getMenuActions};
}
