import {NoteListStore} from '../stores/browse/NoteListStore';
import {SearchStore} from '../stores/browse/SearchStore';

export function createBrowseServices(device, services) {
  const searchStore = new SearchStore(services);
  return {
    searchStore,
    noteListStore: new NoteListStore({...services, searchStore}),
  };
}
