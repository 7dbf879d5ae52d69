import {getAudioMetadataPath, getAudioPath} from '../formats/media_paths';
import {readM4aHeader} from '../formats/recordings/m4a';
import {
  parseRecordingJson,
  serializeRecordingJson,
} from '../formats/recordings/recording_json';

/** Resolves to the M4A header of the file at `absolutePath`. */
export async function readAudioHeader(fileSystem, absolutePath) {
  const {size} = await fileSystem.getStat(absolutePath);
  return readM4aHeader({
    size,
    readBytes: (position, length) =>
      fileSystem.readBytes(absolutePath, position, length),
  });
}

/** The audio and metadata files of recordings under the storage root. */
export class RecordingFiles {
  constructor({storageRoot, fileSystem}) {
    this.storageRoot = storageRoot;
    this.fileSystem = fileSystem;
  }

  getAbsolutePath(id) {
    return this.storageRoot.getAbsolutePath(getAudioPath(id));
  }

  getAudioStatus(id) {
    return this.storageRoot.getFileStatus(getAudioPath(id));
  }

  downloadAudio(id) {
    return this.storageRoot.download(getAudioPath(id));
  }

  /** Resolves to a string that changes when the audio file is replaced. */
  async getAudioVersion(id) {
    const {size, modifiedAt} = await this.storageRoot.getStat(getAudioPath(id));
    return `${size}:${modifiedAt}`;
  }

  readHeader(id) {
    return readAudioHeader(this.fileSystem, this.getAbsolutePath(id));
  }

  moveAudioIn(absoluteSourcePath, id) {
    return this.storageRoot.moveIn(absoluteSourcePath, getAudioPath(id));
  }

  getMetadataStatus(id) {
    return this.storageRoot.getFileStatus(getAudioMetadataPath(id));
  }

  /** Downloads the file if necessary. Resolves to null if there is none. */
  async readMetadata(id) {
    const path = getAudioMetadataPath(id);
    const status = await this.getMetadataStatus(id);
    if (status === 'missing') {
      return null;
    }
    if (status === 'not-downloaded') {
      await this.storageRoot.download(path);
    }
    return parseRecordingJson(await this.storageRoot.readText(path));
  }

  /**
   * Applies `changes` to the metadata on disk, or to `defaults` if there is none,
   * and resolves to the result. A file that cannot be parsed is left as it is.
   */
  updateMetadata(id, {changes, defaults}) {
    const path = getAudioMetadataPath(id);
    return this.storageRoot.runExclusive(path, async () => {
      const metadata = {
        ...((await this.readMetadata(id)) ?? {
          id,
          noteId: null,
          fileName: getAudioPath(id),
          ...defaults,
        }),
        ...changes,
      };
      await this.storageRoot.writeText(path, serializeRecordingJson(metadata));
      return metadata;
    });
  }
}
