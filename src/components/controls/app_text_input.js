import {TextInput} from 'react-native';
import {useColors, useThemeName} from '../../theme/theme_context';
import {getMaxFontScale, TEXT_STYLES} from '../../theme/typography';

/** A bare text input in a theme `variant`. `isCompact` is as in AppText. */
export function AppTextInput({
  label,
  variant = 'control',
  isCompact,
  style,
  ...inputProps
}) {
  const colors = useColors();
  // iOS draws single-line input text off centre when it has a lineHeight.
  const {lineHeight, ...fontStyle} = TEXT_STYLES[variant];
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={getMaxFontScale(variant, isCompact)}
      keyboardAppearance={useThemeName()}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      style={[
        fontStyle,
        inputProps.multiline && {lineHeight},
        {color: colors.text},
        style,
      ]}
      {...inputProps}
    />
  );
}
