import {observer} from 'mobx-react';
import {View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {useColors} from '../../theme/theme_context';
import {useLayoutWidth} from '../layout/use_layout_width';
import {useWaveformLevels, WaveformBars} from './waveform_bars';

const HEIGHT = 24;
const BAR_PITCH = 4.5;
const MIN_REGION_WIDTH = 2;

/** A recording's waveform with its loop region, filled up to `positionMs`. */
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
  const toX = timeMs => (timeMs / durationMs) * (width - 1);
  const regionColor = isLoopEnabled ? colors.accent : colors.inactive;
  const isInLoop = isLoopEnabled && positionMs >= region.startMs;

  return (
    <View onLayout={onLayout}>
      <Svg width="100%" height={HEIGHT}>
        {hasLoopMarkers && (
          <Rect
            testID="loop-region"
            x={toX(region.startMs) + 0.5}
            y={0.5}
            width={Math.max(
              toX(region.endMs - region.startMs),
              MIN_REGION_WIDTH,
            )}
            height={HEIGHT - 1}
            rx={4}
            stroke={regionColor}
            fill={regionColor}
            fillOpacity={0.08}
          />
        )}
        <WaveformBars {...bars} color="inactive" />
        <WaveformBars
          {...bars}
          color="accent"
          startIndex={isInLoop ? toIndex(region.startMs) : 0}
          endIndex={toIndex(positionMs)}
        />
      </Svg>
    </View>
  );
});
