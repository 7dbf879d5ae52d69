import {observer} from 'mobx-react';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ScrollView} from 'react-native-actions-sheet';
import {
  moveMarker,
  setMarkerAtPlayhead,
} from '../../audio/playback/loop_region';
import {TEXT_MARGIN} from '../../theme/metrics';
import {formatLength} from '../../utils/duration';
import {Button} from '../controls/button';
import {useServices} from '../services_context';
import {SheetHeader} from '../sheets/sheet_header';
import {LoopMarkerField} from './loop_marker_field';
import {LoopWaveform} from './loop_waveform';
import {formatLoopLength} from './playback_time';
import {LoopButton, PlayButton} from './transport_buttons';

const MARKER_LABELS = {startMs: 'Loop start', endMs: 'Loop end'};

function describeLoop({isLoopEnabled, durationMs}, region) {
  const isWhole = region.startMs === 0 && region.endMs === durationMs;
  const length = `${isWhole ? 'all' : formatLoopLength(region)} of ${formatLength(durationMs)}`;
  return isLoopEnabled ? `Looping ${length}` : `Loop is off · ${length}`;
}

/** Edits the loop markers of `recording`. Every change is saved at once. */
export const LoopSheet = observer(function LoopSheet({recording, onClose}) {
  const {playbackStore, recordingStore} = useServices();
  // A drag is only shown until it ends, so the loop does not restart under it.
  const [draggedRegion, setDraggedRegion] = useState(null);
  const region = draggedRegion ?? recording.region;
  const {durationMs} = recording;
  const isActive = playbackStore.activeRecording === recording;

  const getMovedRegion = (marker, positionMs) =>
    moveMarker(recording.region, marker, positionMs, durationMs);

  function setMarker(marker, positionMs) {
    setDraggedRegion(null);
    recordingStore.setLoop(recording, getMovedRegion(marker, positionMs));
  }

  function setAtPlayhead(marker) {
    const playheadMs = playbackStore.getExactPositionMs();
    recordingStore.setLoop(
      recording,
      setMarkerAtPlayhead(region, marker, playheadMs, durationMs),
    );
  }

  return (
    <>
      <SheetHeader
        title={recording.displayLabel}
        subtitle={describeLoop(recording, region)}>
        <Button label="Done" onPress={() => onClose()} />
      </SheetHeader>
      <ScrollView contentContainerStyle={styles.content}>
        <LoopWaveform
          recording={recording}
          region={region}
          onDrag={(marker, positionMs) =>
            setDraggedRegion(getMovedRegion(marker, positionMs))
          }
          onDragEnd={setMarker}
        />
        <View style={styles.fields}>
          {Object.entries(MARKER_LABELS).map(([marker, label]) => (
            <LoopMarkerField
              key={marker}
              label={label}
              positionMs={region[marker]}
              hasPlayhead={isActive}
              onStep={stepMs =>
                setMarker(marker, recording.region[marker] + stepMs)
              }
              onSetAtPlayhead={() => setAtPlayhead(marker)}
            />
          ))}
        </View>
        <View style={styles.controls}>
          <View style={styles.leftSide}>
            <Button
              label="Reset"
              variant="quiet"
              isDisabled={!recording.hasLoopMarkers}
              onPress={() =>
                recordingStore.setRegion(recording, {
                  startMs: 0,
                  endMs: durationMs,
                })
              }
            />
          </View>
          <PlayButton
            recording={recording}
            size={64}
            iconSize={24}
            color="onAccent"
            background="accent"
          />
          <View style={styles.rightSide}>
            <LoopButton
              recording={recording}
              discSize={48}
              enabledBackground="accentTint"
            />
          </View>
        </View>
      </ScrollView>
    </>
  );
});

const styles = StyleSheet.create({
  content: {paddingTop: 8, paddingHorizontal: TEXT_MARGIN},
  fields: {marginTop: 16, flexDirection: 'row', gap: 12},
  controls: {marginTop: 4, flexDirection: 'row', alignItems: 'center'},
  leftSide: {flex: 1, alignItems: 'flex-start'},
  rightSide: {flex: 1, alignItems: 'flex-end'},
});
