import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {useServices} from '../services_context';

const BANNER_TEXTS = {
  'save-failed':
    'Couldn’t add your recording to its note. The audio is kept on this phone.',
  unplayable:
    'A recording was cut off and won’t play. Its file is kept, so you can share it with a repair tool.',
};

function createBannerActions(services, {pending, cause}) {
  const {dialogs, messageStore, pendingRecordingStore, shareSheet} = services;

  async function shareAudio() {
    try {
      await shareSheet.shareFile({
        absolutePath: await pendingRecordingStore.findAudioPath(pending),
        fileName: 'Recording.m4a',
        mimeType: 'audio/mp4',
      });
    } catch (error) {
      messageStore.showError(error, 'Couldn’t share the recording.');
    }
  }

  async function deleteAudio() {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete the unfinished recording?',
      message: 'This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await pendingRecordingStore.discard(pending);
    }
  }

  return [
    {label: 'Share file', onPress: shareAudio},
    cause === 'unplayable'
      ? {label: 'Delete', onPress: deleteAudio}
      : {
          label: 'Try again',
          onPress: () => pendingRecordingStore.save(pending),
        },
  ];
}

function UnsavedRecordingBanner({failure}) {
  const services = useServices();
  useEffect(() => {
    const key = `recording:${failure.pending.id}`;
    services.messageStore.setBanner(key, {
      text: BANNER_TEXTS[failure.cause],
      actions: createBannerActions(services, failure),
      // It returns at the next launch, as long as the file is there.
      isDismissible: failure.cause === 'unplayable',
    });
    return () => services.messageStore.clearBanner(key);
  }, [failure, services]);
  return null;
}

/** Keeps one banner for each recording that did not reach its note. */
export const UnsavedRecordingBanners = observer(
  function UnsavedRecordingBanners() {
    const {failures} = useServices().pendingRecordingStore;
    return [...failures].map(([id, failure]) => (
      <UnsavedRecordingBanner key={id} failure={failure} />
    ));
  },
);
