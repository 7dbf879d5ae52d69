import {UUID_SOURCE} from '../utils/ids';

const TEMPORARY_FILE_PATTERN = new RegExp(`^\\.${UUID_SOURCE}\\.tmp$`);

/** Matches the files that an interrupted FileSystem.writeText leaves behind. */
export function isTemporaryFileName(name) {
  return TEMPORARY_FILE_PATTERN.test(name);
}

/** Removes those of `entries` that an earlier process wrote. */
export async function removeStaleFiles(storageRoot, entries, launchedAt) {
  for (const {path, modifiedAt} of entries) {
    if (modifiedAt < launchedAt) {
      // No content depends on this, and the next rescan tries again.
      await storageRoot.remove(path).catch(() => {});
    }
  }
}
