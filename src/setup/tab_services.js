import {TabFiles} from '../storage/TabFiles';
import {TabConflictLinker} from '../stores/tabs/TabConflictLinker';
import {TabStore} from '../stores/tabs/TabStore';

export function createTabServices(device, services) {
  const {lifecycle, mediaStore, noteStore, storageRoot} = services;
  const tabStore = new TabStore({
    ...services,
    tabFiles: new TabFiles(services),
    conflictLinker: new TabConflictLinker(services),
  });

  lifecycle.onLeaveForeground(() => tabStore.saveAll());
  storageRoot.onBeforeChange(() => tabStore.saveAll());
  noteStore.setOpenTabPredicate(id => tabStore.isOpen(id));
  noteStore.onRescan(() => tabStore.refreshAll());
  mediaStore.onBeforeDelete(
    ({type, id}) => type === 'tab' && tabStore.discardEdits(id),
  );
  mediaStore.onDelete(
    ({type, id}) => type === 'tab' && tabStore.refreshTab(id),
  );
  return {tabStore};
}
