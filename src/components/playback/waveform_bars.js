import {memo, useMemo} from 'react';
import {Path} from 'react-native-svg';
import {normalizePeaks, resamplePeaks} from '../../formats/recordings/peaks';
import {useColors} from '../../theme/theme_context';

// Lifts quiet passages, which a linear scale would draw as silence.
const LEVEL_EXPONENT = 0.7;

/** Returns one level from 0 to 1 for each bar that fits in `width`. */
export function useWaveformLevels(peaks, width, barPitch) {
  return useMemo(
    () =>
      normalizePeaks(
        resamplePeaks(peaks ?? [], Math.floor(width / barPitch)),
      ).map(peak => peak ** LEVEL_EXPONENT),
    [peaks, width, barPitch],
  );
}

/**
 * Draws the bars from `startIndex` up to `endIndex` inside an Svg, with all of
 * `levels` spread over `width`.
 */
export const WaveformBars = memo(function WaveformBars({
  levels,
  startIndex = 0,
  endIndex = levels.length,
  width,
  height,
  barWidth,
  color,
}) {
  const colors = useColors();
  const commands = levels.slice(startIndex, endIndex).map((level, offset) => {
    const x = ((startIndex + offset + 0.5) * width) / levels.length;
    const length = Math.max(level * (height - barWidth), 0.1);
    const top = (height - length) / 2;
    return `M${x.toFixed(1)} ${top.toFixed(1)}v${length.toFixed(1)}`;
  });
  return (
    commands.length > 0 && (
      <Path
        d={commands.join('')}
        stroke={colors[color]}
        strokeWidth={barWidth}
        strokeLinecap="round"
      />
    )
  );
});
