import FolderPlus from 'lucide-react-native/icons/folder-plus';
import {observer} from 'mobx-react';
import {ScrollView} from 'react-native-actions-sheet';
import {Button} from '../controls/button';
import {ListRow} from '../layout/list_row';
import {SheetHeader} from '../sheets/sheet_header';
import {DirectoryRow, useDirectoryTree} from './directory_row';
import {useDirectoryActions} from './use_directory_actions';

/** Closes with the chosen or newly created directory, as {path, name}. */
export const DirectoryPickerSheet = observer(function DirectoryPickerSheet({
  subtitle,
  currentPath,
  onClose,
}) {
  const directories = useDirectoryTree();
  const {createDirectory} = useDirectoryActions();

  async function chooseNewDirectory() {
    const directory = await createDirectory('');
    if (directory) {
      onClose(directory);
    }
  }

  return (
    <>
      <SheetHeader title="Move to folder" subtitle={subtitle}>
        <Button label="Cancel" variant="quiet" onPress={() => onClose()} />
      </SheetHeader>
      <ScrollView>
        {directories.map(directory => (
          <DirectoryRow
            key={directory.path}
            directory={directory}
            isChecked={directory.path === currentPath}
            onPress={() => onClose(directory)}
          />
        ))}
        <ListRow
          title="New folder"
          icon={FolderPlus}
          onPress={chooseNewDirectory}
        />
      </ScrollView>
    </>
  );
});
