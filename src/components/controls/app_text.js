import {StyleSheet, Text} from 'react-native';
import {useColors} from '../../theme/theme_context';
import {getMaxFontScale, TEXT_STYLES} from '../../theme/typography';

/**
 * Text in a theme `variant` and `color`. `isCompact` caps the font scale, for
 * text inside a control of fixed height.
 */
export function AppText({
  variant = 'control',
  color = 'text',
  isStrong,
  isTabular,
  isCompact,
  style,
  ...textProps
}) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant, isCompact)}
      style={[
        TEXT_STYLES[variant],
        {color: colors[color]},
        isStrong && styles.strong,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  strong: {fontWeight: '600'},
  tabular: {fontVariant: ['tabular-nums']},
});
