import {observer} from 'mobx-react';
import {useRef} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';
import {TOUCH_TARGET} from '../../theme/metrics';
import {createStyleHook} from '../../theme/theme_context';
import {useServices} from '../services_context';
import {useLayoutWidth} from '../layout/use_layout_width';
import {useWaveformLevels, WaveformBars} from './waveform_bars';

const HEIGHT = 108;
const BARS_HEIGHT = 80;
const BAR_PITCH = 6;
const HANDLE_WIDTH = 12;
const MIN_DRAG_DISTANCE = 4;

const Playhead = observer(function Playhead({recording, toX}) {
  const {playbackStore} = useServices();
  const styles = useStyles();
  return (
    playbackStore.activeRecording === recording && (
      <View
        style={[styles.playhead, {left: toX(playbackStore.positionMs) - 1}]}
      />
    )
  );
});

/** Returns the marker whose handle a touch at `x` means, or null. */
function findMarker(x, startX, endX) {
  const isStart = x < (startX + endX) / 2;
  const handleX = isStart ? startX - HANDLE_WIDTH / 2 : endX + HANDLE_WIDTH / 2;
  if (Math.abs(x - handleX) > TOUCH_TARGET / 2) {
    return null;
  }
  return isStart ? 'startMs' : 'endMs';
}

/**
 * The waveform of the loop sheet. Dragging a handle calls `onDrag` and then
 * `onDragEnd` with (marker, positionMs); any other touch seeks.
 */
export const LoopWaveform = observer(function LoopWaveform({
  recording,
  region,
  onDrag,
  onDragEnd,
}) {
  const {playbackStore} = useServices();
  const styles = useStyles();
  const [outerWidth, onLayout] = useLayoutWidth();
  const touchRef = useRef(null);
  const {peaks, durationMs} = recording;
  // The handles stand outside the region, so both ends need room for one.
  const width = Math.max(outerWidth - 2 * HANDLE_WIDTH, 0);
  const levels = useWaveformLevels(peaks, width, BAR_PITCH);
  const bars = {levels, width, height: BARS_HEIGHT, barWidth: 3};
  const toX = timeMs => HANDLE_WIDTH + (timeMs / durationMs) * width;
  const toDurationMs = distance => (distance / width) * durationMs;
  const toIndex = timeMs => Math.round((timeMs / durationMs) * levels.length);
  const [startX, endX] = [toX(region.startMs), toX(region.endMs)];

  function startTouch({nativeEvent: {locationX, pageX}}) {
    const marker = findMarker(locationX, startX, endX);
    touchRef.current = {marker, locationX, pageX, region, draggedMs: null};
    // Keeps Android's scroll view from taking the touch.
    return true;
  }

  function moveTouch({nativeEvent}) {
    const touch = touchRef.current;
    const distance = nativeEvent.pageX - touch.pageX;
    const isDragging =
      touch.draggedMs !== null || Math.abs(distance) >= MIN_DRAG_DISTANCE;
    if (touch.marker && isDragging) {
      touch.draggedMs = touch.region[touch.marker] + toDurationMs(distance);
      onDrag(touch.marker, touch.draggedMs);
    }
  }

  function endDrag() {
    const {marker, draggedMs} = touchRef.current;
    if (draggedMs !== null) {
      onDragEnd(marker, draggedMs);
    }
  }

  function endTouch() {
    const {locationX, draggedMs} = touchRef.current;
    endDrag();
    if (draggedMs === null) {
      playbackStore.seek(recording, toDurationMs(locationX - HANDLE_WIDTH));
    }
  }

  const renderHandle = left => (
    <View style={[styles.handle, {left}]}>
      <View style={styles.grip} />
    </View>
  );

  return (
    <View
      accessible
      role="img"
      aria-label="Waveform"
      onLayout={onLayout}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startTouch}
      onResponderMove={moveTouch}
      onResponderRelease={endTouch}
      onResponderTerminate={endDrag}>
      <View style={styles.drawing}>
        <View
          style={[
            styles.region,
            {
              left: startX - HANDLE_WIDTH / 2,
              width: endX - startX + HANDLE_WIDTH,
            },
          ]}
        />
        <View style={styles.bars}>
          <Svg width="100%" height={BARS_HEIGHT}>
            <WaveformBars {...bars} color="inactive" />
            <WaveformBars
              {...bars}
              color="accent"
              startIndex={toIndex(region.startMs)}
              endIndex={toIndex(region.endMs)}
            />
          </Svg>
        </View>
        {renderHandle(startX - HANDLE_WIDTH)}
        {renderHandle(endX)}
        <Playhead recording={recording} toX={toX} />
      </View>
    </View>
  );
});

const FULL_HEIGHT = {position: 'absolute', top: 0, bottom: 0};

const useStyles = createStyleHook(colors => ({
  // Touches go to the parent, so that `locationX` is relative to it.
  drawing: {height: HEIGHT, justifyContent: 'center', pointerEvents: 'none'},
  bars: {marginHorizontal: HANDLE_WIDTH},
  region: {...FULL_HEIGHT, backgroundColor: colors.accentTint},
  handle: {
    ...FULL_HEIGHT,
    width: HANDLE_WIDTH,
    borderRadius: HANDLE_WIDTH / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
  grip: {
    width: 2,
    height: 20,
    borderRadius: 1,
    backgroundColor: colors.onAccent,
  },
  playhead: {...FULL_HEIGHT, width: 2, backgroundColor: colors.text},
}));
