import Cloud from 'lucide-react-native/icons/cloud';
import Folder from 'lucide-react-native/icons/folder';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {observer} from 'mobx-react';
import {ListRow} from '../layout/list_row';
import {useServices} from '../services_context';

/** Returns the storage root, then its directories in tree order. Call it in an observer. */
export function useDirectoryTree() {
  const {noteStore, directoryStore} = useServices();
  const {directories} = directoryStore;
  const noteCount = noteStore.noteSet.size;
  return [
    {path: '', name: 'Notes', depth: 0, noteCount},
    ...directories.map((directory, index) => ({
      ...directory,
      hasChildren: directories[index + 1]?.depth > directory.depth,
    })),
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
  const directoryIcon = directory.hasChildren ? FolderOpen : Folder;
  return (
    <ListRow
      title={directory.name}
      icon={isRoot ? rootIcon : directoryIcon}
      depth={directory.depth}
      isFirst={isRoot}
      {...rowProps}
    />
  );
});
