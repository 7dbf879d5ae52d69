import {StorageRoot} from '../storage/StorageRoot';

export function createStorageServices(device, {fileSystem}) {
  return {storageRoot: new StorageRoot({fileSystem})};
}

export async function startStorageServices() {}
