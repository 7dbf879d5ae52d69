import Cloud from 'lucide-react-native/icons/cloud';
import Folder from 'lucide-react-native/icons/folder';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {observer} from 'mobx-react';
import {ListRow} from '../layout/list_row';
import {useServices} from '../services_context';

/** Returns the storage root, then its directories in tree order. Call it in an observer. */
export function useDirectoryTree() {
  const {noteStore, directoryStore} = useServices();
  const noteCount = noteStore.notes.length;
  return [
    {path: '', name: 'Notes', depth: 0, noteCount},
    ...directoryStore.directories,
  ];
}

/** A ListRow for an entry of useDirectoryTree. */
export const DirectoryRow = observer(function DirectoryRow({
  directory,
  ...rowProps
}) {
  const {locationStore} = useServices();
  const isRoot = directory.depth === 0;
  const rootIcon = locationStore.location === 'icloud' ? Cloud : Smartphone;
  return (
    <ListRow
      title={directory.name}
      icon={isRoot ? rootIcon : Folder}
      depth={directory.depth}
      isFirst={isRoot}
      {...rowProps}
    />
  );
});
