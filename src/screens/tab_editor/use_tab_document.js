import {useEffect, useState} from 'react';
import {useServices} from '../../components/services_context';

/**
 * Keeps the tab open while the caller is mounted. Returns {tabDocument, error,
 * retry}; the first two are both undefined while it opens.
 */
export function useTabDocument({tabId, noteKey}) {
  const {noteStore, tabStore} = useServices();
  const [result, setResult] = useState({});
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const opening = tabStore
      .openTab(tabId, {note: noteStore.getNote(noteKey)})
      .then(
        tabDocument => ({tabDocument}),
        error => ({error}),
      );
    setResult({});
    opening.then(outcome => isCurrent && setResult(outcome));
    return () => {
      isCurrent = false;
      opening.then(
        ({tabDocument}) => tabDocument && tabStore.closeTab(tabDocument),
      );
    };
  }, [attemptCount, noteKey, noteStore, tabId, tabStore]);

  return {...result, retry: () => setAttemptCount(attemptCount + 1)};
}
