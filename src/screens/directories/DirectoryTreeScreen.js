import FolderPlus from 'lucide-react-native/icons/folder-plus';
import {observer} from 'mobx-react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/controls/icon_button';
import {LongPressMenu} from '../../components/controls/long_press_menu';
import {
  DirectoryRow,
  useDirectoryTree,
} from '../../components/directories/directory_row';
import {useDirectoryActions} from '../../components/directories/use_directory_actions';
import {Card} from '../../components/layout/card';
import {LargeHeader} from '../../components/layout/large_header';
import {LoadingState} from '../../components/layout/loading_state';
import {Screen} from '../../components/layout/screen';
import {Section} from '../../components/layout/section';
import {ScanErrorState} from '../../components/notes/scan_error_state';
import {useServices} from '../../components/services_context';
import {useColors} from '../../theme/theme_context';
import {formatCount} from '../../utils/plural';

const DirectoryTree = observer(function DirectoryTree({onSelect}) {
  const {locationStore} = useServices();
  const directories = useDirectoryTree();
  const {getMenuActions} = useDirectoryActions();
  // iOS lifts a row out of the card for its menu, so it needs a background.
  const backgroundColor = useColors().surface;
  const footnote =
    directories.length > 1
      ? 'Touch and hold a folder to rename or delete it, or to add a folder inside it.'
      : 'No folders yet. Tap the folder button to add one for a record, a band or your lists.';
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Section title={locationStore.label} footnote={footnote}>
        <Card>
          {directories.map(directory => (
            <LongPressMenu
              key={directory.path}
              actions={getMenuActions(directory)}>
              {targetProps => (
                <View style={{backgroundColor}}>
                  <DirectoryRow
                    directory={directory}
                    label={`${directory.name}, ${formatCount(directory.noteCount, 'note')}`}
                    value={directory.noteCount}
                    onPress={() => onSelect(directory.path)}
                    {...targetProps}
                  />
                </View>
              )}
            </LongPressMenu>
          ))}
        </Card>
      </Section>
    </ScrollView>
  );
});

export const DirectoryTreeScreen = observer(function DirectoryTreeScreen({
  navigation,
}) {
  const {noteStore, noteListStore} = useServices();
  const {createDirectory} = useDirectoryActions();
  const {status} = noteStore;

  function showNotes(directoryPath) {
    noteListStore.setQuery('');
    noteListStore.selectDirectory(directoryPath);
    navigation.navigate('Notes');
  }

  const header = (
    <LargeHeader title="Folders">
      <IconButton
        label="New folder"
        icon={FolderPlus}
        color="text"
        background="fill"
        onPress={() => createDirectory('')}
      />
    </LargeHeader>
  );

  return (
    <Screen header={header}>
      {status === 'loading' && <LoadingState message="Loading your folders…" />}
      {status === 'error' && <ScanErrorState />}
      {status === 'ready' && <DirectoryTree onSelect={showNotes} />}
    </Screen>
  );
});

const styles = StyleSheet.create({content: {paddingBottom: 24}});
