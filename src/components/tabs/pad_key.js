import {StyleSheet, View} from 'react-native';
import {TOUCH_TARGET} from '../../theme/metrics';
import {useColors} from '../../theme/theme_context';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';
import {Touchable} from '../controls/touchable';

const VARIANTS = {
  plain: {color: 'text', background: 'fill'},
  tinted: {color: 'accent', background: 'accentTint'},
  accent: {color: 'onAccent', background: 'accent'},
};

/** A key that shows `symbol` or `icon`. The gap around it is part of its target. */
export function PadKey({
  symbol,
  icon,
  variant = 'plain',
  isActive,
  ...touchableProps
}) {
  const colors = useColors();
  const {color, background} = VARIANTS[isActive ? 'accent' : variant];
  return (
    <Touchable aria-selected={isActive} style={styles.key} {...touchableProps}>
      <View style={[styles.face, {backgroundColor: colors[background]}]}>
        {icon ? (
          <Icon icon={icon} color={color} />
        ) : (
          <AppText variant="fret" color={color} isCompact style={styles.symbol}>
            {symbol}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

/** A captioned icon in the row above the keys. */
export function PadAction({caption, icon, isActive, ...touchableProps}) {
  return (
    <Touchable
      label={caption}
      aria-selected={isActive}
      style={styles.action}
      {...touchableProps}>
      <Icon icon={icon} size={20} color={isActive ? 'accent' : 'text'} />
      <AppText
        variant="caption"
        color={isActive ? 'accent' : 'textSecondary'}
        numberOfLines={1}
        adjustsFontSizeToFit
        isCompact>
        {caption}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: {flex: 1, padding: 3},
  face: {
    flex: 1,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
  symbol: {fontSize: 20, lineHeight: 26},
  action: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
