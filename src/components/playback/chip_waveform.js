import {observer} from 'mobx-react';
import {View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {useColors} from '../../theme/theme_context';
import {useLayoutWidth} from './use_layout_width';
import {useWaveformLevels, WaveformBars} from './waveform_bars';

const HEIGHT = 24;
const BAR_PITCH = 4.5;
const MARKER_WIDTH = 2;

/** A recording's waveform with its loop markers, filled up to `positionMs`. */
export const ChipWaveform = observer(function ChipWaveform({
  recording,
  positionMs,
}) {
  const colors = useColors();
  const [width, onLayout] = useLayoutWidth();
  const {peaks, durationMs, region, hasLoopMarkers, isLoopEnabled} = recording;
  const levels = useWaveformLevels(peaks, width, BAR_PITCH);
  const bars = {levels, width, height: HEIGHT, barWidth: 2.5};
  const toIndex = timeMs => Math.round((timeMs / durationMs) * levels.length);
  const toX = timeMs => (timeMs / durationMs) * (width - MARKER_WIDTH);
  const isInLoop = isLoopEnabled && positionMs >= region.startMs;

  return (
    <View onLayout={onLayout}>
      <Svg width="100%" height={HEIGHT}>
        <WaveformBars {...bars} color="inactive" />
        <WaveformBars
          {...bars}
          color="accent"
          startIndex={isInLoop ? toIndex(region.startMs) : 0}
          endIndex={toIndex(positionMs)}
        />
        {hasLoopMarkers &&
          Object.entries(region).map(([marker, timeMs]) => (
            <Rect
              key={marker}
              testID="loop-marker"
              x={toX(timeMs)}
              width={MARKER_WIDTH}
              height={HEIGHT}
              rx={1}
              fill={isLoopEnabled ? colors.accent : colors.textSecondary}
            />
          ))}
      </Svg>
    </View>
  );
});
