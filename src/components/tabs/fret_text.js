import {Text} from 'react-native';
import {useColors} from '../../theme/theme_context';
import {AppText} from '../controls/app_text';

/**
 * A fret and its `technique`, on a `background` that hides the string behind
 * them. The cell sets the size, so the system font scale does not apply.
 */
export function FretText({
  fret,
  technique,
  variant,
  color = 'text',
  techniqueColor = 'accent',
  background = 'surface',
  style,
}) {
  const colors = useColors();
  return (
    <AppText
      variant={variant}
      color={color}
      allowFontScaling={false}
      style={[{backgroundColor: colors[background]}, style]}>
      {fret}
      {technique && (
        <Text style={{color: colors[techniqueColor]}}>{technique.symbol}</Text>
      )}
    </AppText>
  );
}
