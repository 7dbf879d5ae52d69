import {Emitter} from '../../../src/utils/emitter';

/**
 * The system's audio session, which both audio libraries share, and audio-api's
 * AudioManager over it.
 */
export function createFakeAudioSession() {
  const emitters = {interruption: new Emitter(), routeChange: new Emitter()};
  const session = {
    isActive: false,
    /** What audio-api believes. nitro-sound does not update it. */
    isCachedActive: false,
    isObservingInterruptions: false,

    activateIfNeeded() {
      if (!session.isCachedActive) {
        session.isActive = session.isCachedActive = true;
      }
    },

    emitEvent(name, event) {
      const isObserved =
        name !== 'interruption' || session.isObservingInterruptions;
      return isObserved ? emitters[name].emit(event) : Promise.resolve();
    },

    AudioManager: {
      addSystemEventListener: (name, listener) => ({
        remove: emitters[name].subscribe(listener),
      }),
      observeAudioInterruptions(isEnabled) {
        session.isObservingInterruptions = isEnabled;
      },
      async setAudioSessionActivity(isActive) {
        if (isActive !== session.isCachedActive) {
          session.isActive = session.isCachedActive = isActive;
        }
      },
    },
  };
  return session;
}
