import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import {View} from 'react-native';
import {CARD_MARGIN, CARD_RADIUS, TOUCH_TARGET} from '../../theme/metrics';
import {createStyleHook} from '../../theme/theme_context';
import {AppTextInput} from './app_text_input';
import {Icon} from './icon';
import {IconButton} from './icon_button';

export function SearchField({label, value, onChangeText}) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <AppTextInput
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        isCompact
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon icon={Search} color="textSecondary" size={18} />
      </View>
      {value !== '' && (
        <IconButton
          label="Clear search"
          icon={CircleX}
          iconSize={18}
          color="textSecondary"
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  field: {marginHorizontal: CARD_MARGIN, justifyContent: 'center'},
  input: {
    height: TOUCH_TARGET,
    paddingVertical: 0,
    paddingLeft: 38,
    paddingRight: TOUCH_TARGET,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.fill,
  },
  icon: {position: 'absolute', left: 12, pointerEvents: 'none'},
  clearButton: {position: 'absolute', right: 0},
}));
