import {useCallback} from 'react';
import {useServices} from '../services_context';

const FILE_NAMES = {audio: 'audio file', tab: 'tab file'};

/** Returns removeToken({token, tokenKey}), which asks what to do with the file. */
export function useRemoveToken(editor) {
  const services = useServices();

  return useCallback(
    async ({token, tokenKey}) => {
      const {dialogs, mediaStore, messageStore, recordingStore, tabStore} =
        services;
      const fileName = FILE_NAMES[token.type];
      const {status} =
        token.type === 'audio'
          ? recordingStore.getRecording(token.id)
          : tabStore.getTab(token.id);
      const choice =
        status === 'missing'
          ? 'keep'
          : await dialogs.choose({
              title: `Also delete the ${fileName}?`,
              message:
                'If you keep it, you’ll find it in Settings under Unused recordings and tabs.',
              choices: [
                {label: 'Keep file', value: 'keep'},
                {label: 'Delete', value: 'delete', isDestructive: true},
              ],
            });
      if (choice === null) {
        editor.caret.selectToken(null);
        return;
      }

      await editor.tokens.remove(tokenKey);
      if (choice === 'keep') {
        return;
      }
      // A note that could not be saved still has the marker in its file.
      const {note} = editor.noteDocument;
      const ignoredNote = editor.tokens.has(token) ? undefined : note;
      try {
        const {isDeleted, referencingNotes} = await mediaStore.deleteMedia(
          token,
          {ignoredNote},
        );
        if (!isDeleted) {
          messageStore.showToast(
            `The ${fileName} was kept, because “${referencingNotes[0].title}” still uses it.`,
          );
        }
      } catch (error) {
        messageStore.showError(error, `Couldn’t delete the ${fileName}.`);
      }
    },
    [editor, services],
  );
}
