import {ScrollView, View} from 'react-native';
import {createStyleHook} from '../../theme/theme_context';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';

/**
 * Fills a screen that has no content: an `icon` or `illustration`, the reason,
 * and `children` as the buttons that lead on.
 */
export function EmptyState({icon, illustration, title, message, children}) {
  const styles = useStyles();
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled">
      {illustration ?? (
        <View style={styles.disc}>
          <Icon icon={icon} color="accent" size={36} />
        </View>
      )}
      {title ? (
        <AppText variant="sheetTitle" role="heading" style={styles.centered}>
          {title}
        </AppText>
      ) : null}
      <AppText color="textSecondary" style={styles.centered}>
        {message}
      </AppText>
      {children}
    </ScrollView>
  );
}

const useStyles = createStyleHook(colors => ({
  content: {
    flexGrow: 1,
    padding: 32,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
  },
  disc: {
    width: 88,
    height: 88,
    marginBottom: 8,
    borderRadius: 44,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentTint,
  },
  centered: {textAlign: 'center'},
}));
