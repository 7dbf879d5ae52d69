import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {createStyleHook} from '../../theme/theme_context';
import {Card} from '../layout/card';
import {ListRow} from '../layout/list_row';
import {Section} from '../layout/section';
import {useServices} from '../services_context';
import {MoveProgress} from './move_progress';
import {useSwitchLocation} from './use_switch_location';

function getFootnote({isICloudSupported, isICloudAvailable, location, status}) {
  if (!isICloudSupported) {
    return 'Find your notes in the Files app, under Riffleaf.';
  }
  if (status === 'fallback') {
    return 'Sign in to iCloud in the Settings app to see the notes you keep there.';
  }
  if (!isICloudAvailable) {
    return 'Sign in to iCloud in the Settings app to keep your notes there.';
  }
  return location === 'icloud'
    ? 'Your notes are in iCloud Drive, on all your devices.'
    : 'Choose iCloud to have your notes on all your devices.';
}

export const StorageLocationSection = observer(
  function StorageLocationSection() {
    const {locationStore} = useServices();
    const styles = useStyles();
    const switchLocation = useSwitchLocation();
    const {isICloudSupported, isICloudAvailable, location, progress} =
      locationStore;
    const isMoving = progress !== null;
    return (
      <Section title="Storage location" footnote={getFootnote(locationStore)}>
        <Card role="radiogroup" aria-label="Storage location">
          <ListRow
            title={isICloudSupported ? 'This iPhone' : locationStore.label}
            icon={Smartphone}
            isFirst
            isChecked={location === 'local'}
            isDisabled={isMoving}
            onPress={() => switchLocation('local')}
          />
          {isICloudSupported && (
            <ListRow
              title="iCloud"
              icon={Cloud}
              isChecked={location === 'icloud'}
              isDisabled={isMoving || !isICloudAvailable}
              onPress={() => switchLocation('icloud')}
            />
          )}
          {isMoving && !locationStore.isAccessPaused && (
            <View style={styles.progress}>
              <MoveProgress
                progress={progress}
                onCancel={() => locationStore.cancelMove()}
              />
            </View>
          )}
        </Card>
      </Section>
    );
  },
);

const useStyles = createStyleHook(colors => ({
  progress: {
    padding: 16,
    paddingTop: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
}));
