import {observer} from 'mobx-react';
import {useEffect, useEffectEvent} from 'react';
import {useServices} from '../services_context';
import {useImportActions} from './use_import_actions';

/** Imports the files that arrive through "Open in Riffleaf", one at a time. */
export const ImportPresenter = observer(function ImportPresenter() {
  const {openedUrlQueue} = useServices();
  const {importOpenedUrl} = useImportActions();
  const {nextUrl} = openedUrlQueue;

  const importUrl = useEffectEvent(async url => {
    await importOpenedUrl(url);
    openedUrlQueue.remove(url);
  });

  useEffect(() => {
    if (nextUrl) {
      importUrl(nextUrl);
    }
  }, [nextUrl]);

  return null;
});
