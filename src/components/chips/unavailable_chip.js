import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileX from 'lucide-react-native/icons/file-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {observer} from 'mobx-react';
import {ActivityIndicator, View} from 'react-native';
import {TOUCH_TARGET} from '../../theme/metrics';
import {createStyleHook, useColors} from '../../theme/theme_context';
import {AppText} from '../controls/app_text';
import {Button} from '../controls/button';
import {Icon} from '../controls/icon';
import {MenuButton} from '../controls/menu_button';
import {Card} from '../layout/card';
import {useServices} from '../services_context';

const TYPE_NAMES = {audio: 'Recording', tab: 'Tab'};

const STATUS_CONTENT = {
  loading: {title: 'Loading…'},
  downloading: {title: 'Downloading from iCloud…'},
  missing: {title: 'Missing file', icon: FileX},
  elsewhere: {
    title: 'Not available right now',
    icon: CloudOff,
    caption: 'It may still be in iCloud.',
  },
  damaged: {
    title: 'Can’t open this file',
    icon: TriangleAlert,
    retryLabel: 'Try again',
  },
  'not-downloaded': {
    title: 'In iCloud',
    icon: CloudDownload,
    retryLabel: 'Download',
  },
  offline: {
    title: 'Not downloaded yet',
    icon: CloudOff,
    retryLabel: 'Try again',
  },
};

/**
 * The chip of a token whose file cannot be shown. `status` is a key of
 * STATUS_CONTENT, and `message` names the cause.
 */
export const UnavailableChip = observer(function UnavailableChip({
  type,
  status,
  message,
  menuActions,
  isSelected,
  onRetry,
}) {
  const styles = useStyles();
  const colors = useColors();
  const {locationStore} = useServices();
  // While iCloud is lost or files are moving, the file may be in the other root.
  const isElsewhere = status === 'missing' && locationStore.status !== 'normal';
  const {title, caption, icon, retryLabel} =
    STATUS_CONTENT[isElsewhere ? 'elsewhere' : status];
  return (
    <Card style={[styles.chip, isSelected && styles.selected]}>
      <View style={styles.disc}>
        {icon ? (
          <Icon icon={icon} color="textSecondary" size={20} />
        ) : (
          <ActivityIndicator color={colors.textSecondary} />
        )}
      </View>
      <View style={styles.titles}>
        <AppText variant="secondary" isStrong>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {caption ?? message ?? TYPE_NAMES[type]}
        </AppText>
        {retryLabel && onRetry && (
          <Button label={retryLabel} style={styles.retry} onPress={onRetry} />
        )}
      </View>
      {menuActions.length > 0 && (
        <MenuButton
          label={`${TYPE_NAMES[type]} options`}
          icon={Ellipsis}
          color="textSecondary"
          actions={menuActions}
        />
      )}
    </Card>
  );
});

const useStyles = createStyleHook(colors => ({
  chip: {
    padding: 8,
    paddingRight: 0,
    flexDirection: 'row',
    alignItems: 'flex-start',
  },
  selected: {borderColor: colors.accent},
  disc: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
  },
  retry: {alignSelf: 'flex-start', marginLeft: -8, marginBottom: -8},
  titles: {flex: 1, paddingLeft: 10, paddingTop: 2},
}));
