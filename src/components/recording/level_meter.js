import {View} from 'react-native';
import Svg from 'react-native-svg';
import {useLayoutWidth} from '../layout/use_layout_width';
import {WaveformBars} from '../playback/waveform_bars';

const HEIGHT = 60;
const BAR_PITCH = 6;
const RANGE_DB = 55;

function toLevel(amplitude) {
  return Math.max(0, 1 + (20 * Math.log10(amplitude)) / RANGE_DB) ** 1.5;
}

/** The latest meter readings, entering from the right. */
export function LevelMeter({amplitudes}) {
  const [width, onLayout] = useLayoutWidth();
  const barCount = Math.floor(width / BAR_PITCH);
  const levels = Array.from({length: barCount}, (_, index) =>
    toLevel(amplitudes[amplitudes.length - barCount + index] ?? 0),
  );
  const firstIndex = Math.max(barCount - amplitudes.length, 0);
  const bars = {levels, width, height: HEIGHT, barWidth: 3};
  return (
    <View accessible role="img" aria-label="Input level" onLayout={onLayout}>
      <Svg width="100%" height={HEIGHT}>
        <WaveformBars {...bars} color="inactive" endIndex={firstIndex} />
        <WaveformBars {...bars} color="danger" startIndex={firstIndex} />
      </Svg>
    </View>
  );
}
