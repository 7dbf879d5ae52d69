import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {useColors} from '../../theme/theme_context';

const BAR_HEIGHTS = [7, 15, 25, 12, 20, 9, 16, 5, 2];
const WAVEFORM_PATH = BAR_HEIGHTS.map(
  (height, index) => `M${44 + index * 7} ${78 - height / 2}v${height}`,
).join('');

/** A page with lines of text and a waveform. */
export function NoteIllustration() {
  const colors = useColors();
  return (
    <Svg width={144} height={160} viewBox="0 0 144 160" aria-hidden>
      <Circle cx={72} cy={72} r={72} fill={colors.accentTint} />
      <G transform="rotate(-6 72 72)" strokeLinecap="round" strokeWidth={4}>
        <Rect
          x={30}
          y={19}
          width={84}
          height={106}
          rx={11}
          fill={colors.surface}
          stroke={colors.border}
          strokeWidth={1}
        />
        <Path d="M44 41h42M44 53h56M44 105h38" stroke={colors.inactive} />
        <Path d={WAVEFORM_PATH} stroke={colors.accent} />
      </G>
    </Svg>
  );
}
