import {formatCount} from '../../utils/plural';
import {useServices} from '../services_context';

function buildPrompt(destination, fileCount) {
  const files = formatCount(fileCount, 'file');
  const isLeavingICloud = destination === 'local';
  return {
    title: isLeavingICloud
      ? `Move ${files} to this iPhone?`
      : `Move ${files} to iCloud?`,
    message: isLeavingICloud
      ? 'Moving takes them out of iCloud, so your other devices will lose them. If you don’t move them, they stay in iCloud and show again when you switch back.'
      : 'Your notes, recordings and tabs will be on all your devices. If you don’t move them, they stay on this iPhone and show again when you switch back.',
    choices: [
      {label: 'Move files', value: true, isDestructive: isLeavingICloud},
      {label: 'Switch without moving', value: false},
    ],
  };
}

/** Returns switchLocation(destination), which asks whether to move the files. */
export function useSwitchLocation() {
  const {dialogs, locationStore, messageStore} = useServices();

  /** Resolves to null if the user cancels. */
  async function askToMoveFiles(destination) {
    // During a fallback, choosing the local root only makes it permanent.
    if (destination === locationStore.location) {
      return false;
    }
    const fileCount = await locationStore.countFiles();
    return fileCount > 0 && dialogs.choose(buildPrompt(destination, fileCount));
  }

  return async function switchLocation(destination) {
    const {location, chosenLocation} = locationStore;
    if (destination === location && destination === chosenLocation) {
      return;
    }
    try {
      const shouldMoveFiles = await askToMoveFiles(destination);
      if (shouldMoveFiles !== null) {
        await locationStore.switchLocation(destination, {shouldMoveFiles});
      }
    } catch (error) {
      messageStore.showError(error, 'Couldn’t read your files. Try again.');
    }
  };
}
