import {UUID_SOURCE} from '../utils/ids';
import {joinPath} from '../utils/paths';
import {readAudioHeader} from './RecordingFiles';

// Under the local root, since the system may purge the cache at any time.
const DIRECTORY_NAME = '.recordings';
const FILE_NAME_PATTERN = new RegExp(`^(${UUID_SOURCE})\\.(?:m4a|json)$`);

/**
 * Recordings that are not in a note yet. Each has `<id>.m4a`, and a manifest
 * `<id>.json` that says where it belongs.
 */
export class PendingRecordingFiles {
  constructor({fileSystem}) {
    this.fileSystem = fileSystem;
    this.directoryPath = joinPath(fileSystem.documentsPath, DIRECTORY_NAME);
  }

  getAudioPath(id) {
    return joinPath(this.directoryPath, `${id}.m4a`);
  }

  getManifestPath(id) {
    return joinPath(this.directoryPath, `${id}.json`);
  }

  async listIds() {
    if (!(await this.fileSystem.exists(this.directoryPath))) {
      return [];
    }
    const entries = await this.fileSystem.listDirectory(this.directoryPath);
    const ids = entries.map(({name}) => name.match(FILE_NAME_PATTERN)?.[1]);
    return [...new Set(ids.filter(Boolean))];
  }

  async writeManifest(id, manifest) {
    await this.fileSystem.makeDirectory(this.directoryPath);
    await this.fileSystem.writeText(
      this.getManifestPath(id),
      JSON.stringify(manifest),
    );
  }

  /** Resolves to {} if the manifest is unreadable, as the audio still matters. */
  readManifest(id) {
    return this.fileSystem
      .readText(this.getManifestPath(id))
      .then(JSON.parse)
      .catch(() => ({}));
  }

  hasAudio(id) {
    return this.fileSystem.exists(this.getAudioPath(id));
  }

  readHeader(id) {
    return readAudioHeader(this.fileSystem, this.getAudioPath(id));
  }

  async remove(id) {
    await this.fileSystem.remove(this.getAudioPath(id));
    await this.fileSystem.remove(this.getManifestPath(id));
  }
}
