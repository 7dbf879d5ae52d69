import {readFileHeader} from './audio_context';

const IOS_END_THRESHOLD_MS = 100;

/** Opens `path` as a media player that follows Date.now() and makes no sound. */
export async function openClockMedia(volume, path, onFinished) {
  const {durationMs} = await readFileHeader(volume, path);
  let startPositionMs = 0;
  let startedAt = null;
  let endTimer = null;

  const media = {
    durationMs,
    isPlaying: () => startedAt !== null,
    getPositionMs: () =>
      startPositionMs + (media.isPlaying() ? Date.now() - startedAt : 0),
    play() {
      media.pause();
      startedAt = Date.now();
      endTimer = setTimeout(() => {
        media.pause();
        onFinished();
      }, durationMs - startPositionMs);
    },
    pause() {
      startPositionMs = media.getPositionMs();
      startedAt = null;
      clearTimeout(endTimer);
    },
    seek(positionMs) {
      const wasPlaying = media.isPlaying();
      media.pause();
      startPositionMs = positionMs;
      if (wasPlaying) {
        media.play();
      }
    },
    close: () => media.pause(),
  };
  return media;
}

/** The playback methods of nitro-sound, over the media that `openMedia` opens. */
export function createFakePlayer({
  platform,
  volume,
  session,
  openMedia,
  settings,
}) {
  const isIos = platform === 'ios';
  let progressListener = null;
  let endListener = null;
  let media = null;
  let timer = null;
  let hasReportedEnd = false;

  function getMedia() {
    if (!media) {
      throw new Error('No player instance');
    }
    return media;
  }

  function reportEnd() {
    clearInterval(timer);
    if (!hasReportedEnd) {
      hasReportedEnd = true;
      const {durationMs} = media;
      const event = {duration: durationMs, currentPosition: durationMs};
      progressListener?.(event);
      endListener?.(event);
    }
  }

  function reportProgress() {
    if (isIos && !media.isPlaying()) {
      reportEnd();
      return;
    }
    const duration = media.durationMs;
    const currentPosition = media.getPositionMs();
    progressListener?.({duration, currentPosition});
    if (isIos && currentPosition >= duration - IOS_END_THRESHOLD_MS) {
      reportEnd();
    }
  }

  async function startMedia() {
    await getMedia().play();
    hasReportedEnd = false;
    // iOS leaks a timer that is still running.
    if (!isIos) {
      clearInterval(timer);
    }
    timer = setInterval(reportProgress, settings.progressIntervalMs);
  }

  function closeMedia() {
    clearInterval(timer);
    media?.close();
    media = null;
  }

  return {
    getMedia: () => media,

    /** iOS stops the player, which then reports an end. Android plays on. */
    interrupt() {
      if (isIos) {
        media?.pause();
      }
    },

    methods: {
      addPlayBackListener(callback) {
        progressListener = callback;
      },
      addPlaybackEndListener(callback) {
        endListener = callback;
      },
      async startPlayer(path) {
        closeMedia();
        media = await openMedia(volume, path, reportEnd);
        session.isActive = true;
        await startMedia();
      },
      resumePlayer: startMedia,
      async pausePlayer() {
        getMedia().pause();
        clearInterval(timer);
      },
      seekToPlayer: async positionMs => getMedia().seek(positionMs),
      stopPlayer: async () => closeMedia(),
    },
  };
}
