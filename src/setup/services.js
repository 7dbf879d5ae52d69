import {createAudioServices, startAudioServices} from './audio_services';
import {createBrowseServices} from './browse_services';
import {createCoreServices} from './core_services';
import {createEditorServices} from './editor_services';
import {createNoteServices, startNoteServices} from './note_services';
import {createShareServices, startShareServices} from './share_services';
import {createStorageServices, startStorageServices} from './storage_services';
import {createTabServices} from './tab_services';

// Each factory receives the services of the factories before it.
const SERVICE_FACTORIES = [
  createCoreServices,
  createStorageServices,
  createNoteServices,
  createAudioServices,
  createTabServices,
  createEditorServices,
  createBrowseServices,
  createShareServices,
];

/** Builds every adapter and store on `device`, without any I/O. */
export function createServices(device) {
  const services = {};
  for (const createGroup of SERVICE_FACTORIES) {
    Object.assign(services, createGroup(device, services));
  }
  return services;
}

/** Runs the launch sequence. Each step reports its own failures to the user. */
export async function startServices(services) {
  await services.settingsStore.load();
  await startStorageServices(services);
  await startNoteServices(services);
  await startAudioServices(services);
  await startShareServices(services);
}
