import {StyleSheet} from 'react-native';
import {CARD_RADIUS, TOUCH_TARGET} from '../../theme/metrics';
import {useColors} from '../../theme/theme_context';
import {AppText} from './app_text';
import {Touchable} from './touchable';

const VARIANTS = {
  primary: {color: 'onAccent', background: 'accent'},
  secondary: {color: 'text', background: 'fill'},
  text: {color: 'accent'},
  quiet: {color: 'textSecondary'},
  danger: {color: 'danger'},
};

/** A button that shows its `label`, in one of VARIANTS. */
export function Button({label, variant = 'text', style, ...touchableProps}) {
  const colors = useColors();
  const {color, background} = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      style={[
        styles.button,
        background && [styles.filled, {backgroundColor: colors[background]}],
        style,
      ]}
      {...touchableProps}>
      <AppText color={color} isStrong={variant !== 'quiet'} isCompact>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 8,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: {minHeight: 48, paddingHorizontal: 20, borderRadius: CARD_RADIUS},
});
