import {useCallback, useEffect, useState} from 'react';
import {NoteEditor} from '../../stores/editor/NoteEditor';
import {useServices} from '../services_context';

/**
 * Opens `note` while the component is mounted. Returns {editor, error, retry};
 * `editor` and `error` are both null while it opens.
 */
export function useNoteEditor(note) {
  const {mediaStore, noteStore, platform, uiThread} = useServices();
  const [state, setState] = useState({editor: null, error: null});
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (!note) {
      return undefined;
    }
    let isMounted = true;
    let editor = null;
    noteStore.openNote(note).then(
      noteDocument => {
        if (isMounted) {
          editor = new NoteEditor({
            noteDocument,
            mediaStore,
            platform,
            uiThread,
          });
          setState({editor, error: null});
        } else {
          noteDocument.close();
        }
      },
      error => isMounted && setState({editor: null, error}),
    );
    return () => {
      isMounted = false;
      editor?.close();
    };
  }, [attemptCount, mediaStore, note, noteStore, platform, uiThread]);

  const retry = useCallback(() => {
    setState({editor: null, error: null});
    setAttemptCount(count => count + 1);
  }, []);
  return {...state, retry};
}
