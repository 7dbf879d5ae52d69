import {useServices} from '../services_context';

/** Returns recordIdea(directoryPath). The note is created when it is saved. */
export function useRecordIdea() {
  const {recorderStore} = useServices();
  return directoryPath => recorderStore.startRecording({directoryPath});
}
