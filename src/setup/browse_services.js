import {NoteListStore} from '../stores/NoteListStore';
import {SearchStore} from '../stores/SearchStore';

export function createBrowseServices(device, services) {
  const searchStore = new SearchStore(services);
  return {
    searchStore,
    noteListStore: new NoteListStore({...services, searchStore}),
  };
}
