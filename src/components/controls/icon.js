import {useColors} from '../../theme/theme_context';

/** Draws `icon`, a component from lucide-react-native/icons, in a theme color. */
export function Icon({icon: Glyph, size = 22, color = 'text', isFilled}) {
  const colors = useColors();
  return (
    <Glyph
      size={size}
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      strokeWidth={1.9}
    />
  );
}
