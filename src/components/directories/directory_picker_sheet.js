import FolderPlus from 'lucide-react-native/icons/folder-plus';
import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {ScrollView} from 'react-native-actions-sheet';
import {Button} from '../controls/button';
import {ListRow} from '../layout/list_row';
import {SheetHeader} from '../sheets/sheet_header';
import {DirectoryRow, useDirectoryTree} from './directory_row';

/** Closes with {directory}, which is null if the user asks for a new one. */
export const DirectoryPickerSheet = observer(function DirectoryPickerSheet({
  subtitle,
  currentPath,
  onClose,
}) {
  const directories = useDirectoryTree();
  return (
    <>
      <SheetHeader title="Move to folder" subtitle={subtitle}>
        <Button label="Cancel" variant="quiet" onPress={() => onClose()} />
      </SheetHeader>
      <ScrollView contentContainerStyle={styles.rows}>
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
      </ScrollView>
    </>
  );
});

const styles = StyleSheet.create({rows: {paddingHorizontal: 4}});
