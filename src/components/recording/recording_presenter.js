import {useNavigation} from '@react-navigation/native';
import {reaction} from 'mobx';
import {useEffect} from 'react';
import {useServices} from '../services_context';
import {useShowSheet} from '../sheets/sheet_host';
import {MicrophoneSheet} from './microphone_sheet';
import {RecordingSheet} from './recording_sheet';
import {UnsavedRecordingBanners} from './unsaved_recording_banners';

// The lyric stays readable, and only the sheet's buttons end a recording.
const RECORDING_SHEET_PROPS = {isDismissible: false, backdropOpacity: 0.08};

/** Shows the recorder's sheets and banners, whichever screen started it. */
export function RecordingPresenter() {
  const {recorderStore, pendingRecordingStore} = useServices();
  const showSheet = useShowSheet();
  const navigation = useNavigation();

  useEffect(() => {
    const disposers = [
      reaction(
        () => recorderStore.status === 'recording',
        isRecording =>
          isRecording && showSheet(RecordingSheet, {}, RECORDING_SHEET_PROPS),
        {fireImmediately: true},
      ),
      recorderStore.onPermissionDenied(() => showSheet(MicrophoneSheet)),
      pendingRecordingStore.onNoteCreated(note =>
        navigation.navigate('NoteEditor', {noteKey: note.key}),
      ),
    ];
    return () => disposers.forEach(dispose => dispose());
  }, [navigation, pendingRecordingStore, recorderStore, showSheet]);

  return <UnsavedRecordingBanners />;
}
