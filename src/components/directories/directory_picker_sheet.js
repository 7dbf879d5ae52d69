import FolderPlus from 'lucide-react-native/icons/folder-plus';
import {observer} from 'mobx-react';
import {ListRow} from '../layout/list_row';
import {ListSheet} from '../sheets/list_sheet';
import {DirectoryRow, useDirectoryTree} from './directory_row';

/** Closes with {directory}, which is null if the user asks for a new one. */
export const DirectoryPickerSheet = observer(function DirectoryPickerSheet({
  subtitle,
  currentPath,
  onClose,
}) {
  const directories = useDirectoryTree();
  return (
    <ListSheet title="Move to folder" subtitle={subtitle} onCancel={onClose}>
      {directories.map(directory => (
        <DirectoryRow
          key={directory.path}
          directory={directory}
          isChecked={directory.path === currentPath}
          onPress={() => onClose({directory})}
        />
      ))}
      <ListRow
        title="New folder"
        icon={FolderPlus}
        onPress={() => onClose({directory: null})}
      />
    </ListSheet>
  );
});
