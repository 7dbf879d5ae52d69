import {useIsFocused} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {ScrollView, StyleSheet} from 'react-native';
import {SegmentedControl} from '../../components/controls/segmented_control';
import {Card} from '../../components/layout/card';
import {LargeHeader} from '../../components/layout/large_header';
import {ListRow} from '../../components/layout/list_row';
import {Screen} from '../../components/layout/screen';
import {Section} from '../../components/layout/section';
import {useServices} from '../../components/services_context';
import {
  RECORDING_QUALITY_OPTIONS,
  RecordingQualitySheet,
} from '../../components/settings/recording_quality_sheet';
import {useImportActions} from '../../components/share/use_import_actions';
import {useShowSheet} from '../../components/sheets/sheet_host';
import {StorageLocationSection} from '../../components/storage/storage_location_section';
import {TuningSheet} from '../../components/tabs/tuning_sheet';
import {getTuningName} from '../../formats/tabs/tunings';

const THEME_OPTIONS = [
  {value: 'system', label: 'System'},
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
];

export const SettingsScreen = observer(function SettingsScreen({navigation}) {
  const {settingsStore, mediaStore} = useServices();
  const {theme, defaultTuning, recordingQuality} = settingsStore.values;
  const {importPickedFile} = useImportActions();
  const showSheet = useShowSheet();
  // This screen stays mounted, and counting walks every note after each save.
  const orphanCount = useIsFocused()
    ? mediaStore.orphanTokens?.length
    : undefined;

  async function chooseSetting(name, Content, props) {
    const value = await showSheet(Content, props);
    if (value !== null) {
      await settingsStore.update({[name]: value});
    }
  }

  return (
    <Screen header={<LargeHeader title="Settings" />}>
      <ScrollView contentContainerStyle={styles.content}>
        <StorageLocationSection />
        <Section title="Theme">
          <Card style={styles.themeCard}>
            <SegmentedControl
              label="Theme"
              options={THEME_OPTIONS}
              value={theme}
              onChange={value => settingsStore.update({theme: value})}
            />
          </Card>
        </Section>
        <Section title="Songwriting">
          <Card>
            <ListRow
              title="Default tuning"
              value={getTuningName(defaultTuning)}
              isFirst
              onPress={() =>
                chooseSetting('defaultTuning', TuningSheet, {
                  tuning: defaultTuning,
                })
              }
            />
            <ListRow
              title="Recording quality"
              value={RECORDING_QUALITY_OPTIONS[recordingQuality].title}
              onPress={() =>
                chooseSetting('recordingQuality', RecordingQualitySheet, {
                  currentQuality: recordingQuality,
                })
              }
            />
            <ListRow
              title="Unused recordings and tabs"
              value={orphanCount}
              onPress={() => navigation.navigate('OrphanMedia')}
            />
          </Card>
        </Section>
        <Section
          title="Your files"
          footnote="Everything you write and record is an ordinary file in the Files app. Riffleaf collects no data.">
          <Card>
            <ListRow
              title="Import a file"
              isFirst
              onPress={() => importPickedFile()}
            />
          </Card>
        </Section>
      </ScrollView>
    </Screen>
  );
});

const styles = StyleSheet.create({
  content: {paddingBottom: 24},
  themeCard: {padding: 8},
});
