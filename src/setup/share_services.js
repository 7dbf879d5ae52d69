import {ShareSheet} from '../api/ShareSheet';

export function createShareServices(device, {fileSystem}) {
  return {shareSheet: new ShareSheet({Share: device.Share, fileSystem})};
}

export async function startShareServices() {}
