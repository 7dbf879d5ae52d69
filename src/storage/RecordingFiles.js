import {getAudioMetadataPath, getAudioPath} from '../formats/media_paths';
import {readM4aHeader} from '../formats/recordings/m4a';
import {
  createRecordingMetadata,
  parseRecordingJson,
  serializeRecordingJson,
} from '../formats/recordings/recording_json';

/** Resolves to the M4A header of the file at `absolutePath`. */
export async function readAudioHeader(fileSystem, absolutePath) {
  return readM4aHeader(await fileSystem.createReader(absolutePath));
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
    if ((await this.getMetadataStatus(id)) === 'missing') {
      return null;
    }
    return parseRecordingJson(
      await this.storageRoot.readText(getAudioMetadataPath(id)),
    );
  }

  /**
   * Applies `changes` to the metadata on disk and resolves to the result. Without
   * a file, it starts from the M4A `header` and `defaults`. A file that cannot be
   * parsed is left as it is.
   */
  updateMetadata(id, {changes, header, defaults}) {
    const path = getAudioMetadataPath(id);
    return this.storageRoot.runExclusive(path, async () => {
      const metadata = {
        ...((await this.readMetadata(id)) ??
          createRecordingMetadata(id, header, defaults)),
        ...changes,
      };
      await this.storageRoot.writeText(path, serializeRecordingJson(metadata));
      return metadata;
    });
  }
}
