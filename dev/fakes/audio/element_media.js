/** Opens `path` in an audio element, for the fake player. */
export async function openElementMedia(volume, path, onFinished) {
  const url = URL.createObjectURL(new Blob([await volume.readFile(path)]));
  const element = new Audio(url);
  await new Promise((resolve, reject) => {
    element.onloadedmetadata = resolve;
    element.onerror = () => reject(new Error(element.error.message));
  });
  element.onended = onFinished;

  return {
    element,
    durationMs: element.duration * 1000,
    isPlaying: () => !element.paused,
    getPositionMs: () => element.currentTime * 1000,
    play: () => element.play(),
    pause: () => element.pause(),
    seek(positionMs) {
      element.currentTime = positionMs / 1000;
    },
    close() {
      element.onended = null;
      element.pause();
      URL.revokeObjectURL(url);
    },
  };
}
