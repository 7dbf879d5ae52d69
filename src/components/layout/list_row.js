import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import {CARD_MARGIN} from '../../theme/metrics';
import {createStyleHook} from '../../theme/theme_context';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';
import {Touchable} from '../controls/touchable';

const INDENT_WIDTH = 22;
const MAX_INDENT_DEPTH = 5;

/**
 * A row of a Card or sheet. With `isChecked` defined it is a radio option;
 * otherwise it ends in a chevron. `isFirst` omits the separator above it.
 */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  depth = 0,
  isChecked,
  isFirst,
  ...touchableProps
}) {
  const styles = useStyles();
  const isOption = isChecked !== undefined;
  return (
    <Touchable
      label={[title, subtitle, value].filter(Boolean).join(', ')}
      role={isOption ? 'radio' : 'button'}
      aria-checked={isChecked}
      style={[
        styles.row,
        {
          marginLeft:
            CARD_MARGIN + Math.min(depth, MAX_INDENT_DEPTH) * INDENT_WIDTH,
        },
        !isFirst && styles.separator,
      ]}
      {...touchableProps}>
      {icon && <Icon icon={icon} color="accent" />}
      <View style={styles.titles}>
        <AppText numberOfLines={2}>{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {isChecked && <Icon icon={Check} color="accent" size={20} />}
      {!isOption && <Icon icon={ChevronRight} color="inactive" size={18} />}
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  row: {
    minHeight: 52,
    paddingVertical: 8,
    paddingRight: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  separator: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  titles: {flex: 1},
  value: {maxWidth: '45%'},
}));
