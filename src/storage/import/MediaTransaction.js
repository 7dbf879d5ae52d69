import {
  getAudioMetadataPath,
  getMediaPath,
  getTabPath,
  MEDIA_DIRECTORY,
  parseMediaFileName,
} from '../../formats/media_paths';
import {
  createRecordingMetadata,
  MAX_LABEL_LENGTH,
  replaceRecordingIds,
  serializeRecordingJson,
} from '../../formats/recordings/recording_json';
import {replaceTabIds} from '../../formats/tabs/tab_json';
import {createId} from '../../utils/ids';
import {joinPath} from '../../utils/paths';

function formatNewMetadata({name, header}, id) {
  return serializeRecordingJson(
    createRecordingMetadata(id, header, {
      quality: header.sampleRate >= 48000 ? 'high' : 'standard',
      createdAt: new Date().toISOString(),
      label: [...name].slice(0, MAX_LABEL_LENGTH).join('') || null,
    }),
  );
}

/** Moves the media of one import into the root, and can take all of it back. */
export class MediaTransaction {
  createdPaths = [];
  /** The tokens whose JSON file still has the ids that it arrived with. */
  renamedTokens = [];

  constructor({fileSystem, storageRoot}) {
    this.fileSystem = fileSystem;
    this.storageRoot = storageRoot;
  }

  /** Adds `media` without replacing any file, and resolves to its token. */
  async addMedia(media) {
    const {type, path} = media;
    const isIdFree = media.id && (await this.isPathFree(getMediaPath(media)));
    const identicalToken =
      type === 'audio' &&
      !isIdFree &&
      (await this.findIdenticalRecording(media));
    if (identicalToken) {
      return identicalToken;
    }

    const token = {type, id: isIdFree ? media.id : createId()};
    await this.moveIn(path, getMediaPath(token));
    const hasNewMetadata =
      type === 'audio' && (await this.addMetadata(media, token.id));
    if (type === 'tab' ? !isIdFree : hasNewMetadata) {
      this.renamedTokens.push(token);
    }
    return token;
  }

  /** Resolves to whether the metadata that it added needs its ids written. */
  async addMetadata(media, id) {
    const path = getAudioMetadataPath(id);
    if (!(await this.isPathFree(path))) {
      return false;
    }
    if (media.metadataPath) {
      await this.moveIn(media.metadataPath, path);
      return id !== media.id;
    }
    if (media.header) {
      this.createdPaths.push(path);
      await this.storageRoot.writeText(path, formatNewMetadata(media, id));
      return true;
    }
    return false;
  }

  /** Writes the new ids, and `getNoteId(token)`, into the JSON files. */
  async writeIds(getNoteId) {
    for (const token of this.renamedTokens) {
      const [path, replaceIds] =
        token.type === 'tab'
          ? [getTabPath(token.id), replaceTabIds]
          : [getAudioMetadataPath(token.id), replaceRecordingIds];
      const text = await this.storageRoot.readText(path);
      let newText;
      try {
        newText = replaceIds(text, {id: token.id, noteId: getNoteId(token)});
      } catch {
        // A damaged or newer file is never rewritten.
        continue;
      }
      await this.storageRoot.writeText(path, newText);
    }
  }

  async rollBack() {
    for (const path of this.createdPaths) {
      // A file that remains is listed as unused, where the user can delete it.
      await this.storageRoot.remove(path).catch(() => {});
    }
  }

  /** Resolves to the token of a recording with the same content, or to null. */
  async findIdenticalRecording({id, path}) {
    if (await this.isPathFree(MEDIA_DIRECTORY)) {
      return null;
    }
    const {size} = await this.fileSystem.getStat(path);
    const candidates = (await this.storageRoot.listDirectory(MEDIA_DIRECTORY))
      .filter(entry => entry.isDownloaded && entry.size === size)
      .filter(({name}) => name.endsWith('.m4a') && parseMediaFileName(name));
    const hash = candidates.length > 0 && (await this.fileSystem.getHash(path));
    const tokens = [];
    for (const {name} of candidates) {
      const candidatePath = this.storageRoot.getAbsolutePath(
        joinPath(MEDIA_DIRECTORY, name),
      );
      if ((await this.fileSystem.getHash(candidatePath)) === hash) {
        tokens.push(parseMediaFileName(name).token);
      }
    }
    return tokens.find(token => token.id === id) ?? tokens[0] ?? null;
  }

  async isPathFree(path) {
    return (await this.storageRoot.getFileStatus(path)) === 'missing';
  }

  async moveIn(stagedPath, path) {
    await this.storageRoot.moveIn(stagedPath, path);
    this.createdPaths.push(path);
  }
}
