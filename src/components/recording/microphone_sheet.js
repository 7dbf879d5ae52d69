import MicOff from 'lucide-react-native/icons/mic-off';
import {View} from 'react-native';
import {ScrollView} from 'react-native-actions-sheet';
import {TEXT_MARGIN} from '../../theme/metrics';
import {createStyleHook} from '../../theme/theme_context';
import {AppText} from '../controls/app_text';
import {Button} from '../controls/button';
import {Icon} from '../controls/icon';
import {useServices} from '../services_context';

/** Explains a refused microphone permission. */
export function MicrophoneSheet({onClose}) {
  const {microphonePermission, messageStore} = useServices();
  const styles = useStyles();

  function openSettings() {
    onClose();
    microphonePermission
      .openSettings()
      .catch(error => messageStore.showError(error, 'Couldn’t open Settings.'));
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.disc}>
        <Icon icon={MicOff} color="accent" size={28} />
      </View>
      <AppText variant="sheetTitle" role="heading" style={styles.text}>
        Allow the microphone
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        Riffleaf needs the microphone to record your ideas beside your lyrics.
        Recordings stay in your own files.
      </AppText>
      <Button
        label="Open Settings"
        variant="primary"
        onPress={openSettings}
        style={styles.primaryButton}
      />
      <Button label="Not now" variant="quiet" onPress={() => onClose()} />
    </ScrollView>
  );
}

const useStyles = createStyleHook(colors => ({
  content: {paddingTop: 16, paddingHorizontal: TEXT_MARGIN, gap: 8},
  disc: {
    width: 64,
    height: 64,
    borderRadius: 32,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentTint,
  },
  text: {textAlign: 'center'},
  primaryButton: {marginTop: 12},
}));
