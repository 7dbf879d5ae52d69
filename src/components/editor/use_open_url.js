import {useCallback} from 'react';
import {useServices} from '../services_context';

/** Returns openUrl(url), which shows a message if no browser opens. */
export function useOpenUrl() {
  const {links, messageStore} = useServices();
  return useCallback(
    url =>
      links
        .openUrl(url)
        .catch(error =>
          messageStore.showError(error, 'Couldn’t open the link.'),
        ),
    [links, messageStore],
  );
}
