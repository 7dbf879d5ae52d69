import {
  assertNoteSize,
  parseNoteContent,
} from '../../formats/notes/note_content';
import {
  getEntryKind,
  getTextChecksum,
  parseManifest,
  parseMediaId,
} from '../../formats/zip/note_archive';
import {sumSizes} from '../../formats/zip/zip_format';
import {AppError} from '../../utils/errors';
import {removeExtension} from '../../utils/file_names';
import {getBaseName, joinPath} from '../../utils/paths';

const IGNORED_KINDS = ['system', 'unsupported'];

function filterByKind(files, ...kinds) {
  return files.filter(({kind}) => kinds.includes(kind));
}

function isUneditedText(manifests, text) {
  const checksum = getTextChecksum(text);
  return manifests.some(({textChecksum}) => textChecksum === checksum);
}

// Without the suffix, an edited readable copy would have its note's title.
function getTextNoteName(manifests, fileName) {
  const isCopy = manifests.some(({textFileName}) => textFileName === fileName);
  return `${removeExtension(fileName)}${isCopy ? ' (edited)' : ''}.md`;
}

/** Unpacks a zip in the cache, and sorts its files into notes and media. */
export class ArchiveReader {
  constructor({fileSystem, zipReader, stagedFileReader}) {
    this.fileSystem = fileSystem;
    this.zipReader = zipReader;
    this.stagedFileReader = stagedFileReader;
  }

  /** Resolves to {notes, media, skippedFiles}; see ImportReader. */
  async readArchive({path, directoryPath}, task) {
    // Files are unpacked under their index, so no entry name becomes a path.
    const files = (await this.zipReader.listEntries(path)).map(
      (entry, index) => ({
        entry,
        kind: getEntryKind(entry.name),
        fileName: getBaseName(entry.name),
        id: parseMediaId(getBaseName(entry.name)),
        path: joinPath(directoryPath, String(index)),
      }),
    );
    const usedFiles = files.filter(({kind}) => !IGNORED_KINDS.includes(kind));
    await this.extractFiles(path, usedFiles, task);

    const skippedFiles = filterByKind(files, 'unsupported').map(file => ({
      name: file.fileName,
      reason: 'Riffleaf can’t open this kind of file.',
    }));
    // One unusable file that someone added does not block the song.
    const readOrSkip = (file, promise) =>
      promise.catch(error => {
        if (!(error instanceof AppError)) {
          throw error;
        }
        skippedFiles.push({name: file.fileName, reason: error.userMessage});
        return null;
      });

    const notes = [
      ...(await this.readNotes(files)),
      ...(await this.readEditedTexts(files, readOrSkip)),
    ];
    const media = await this.readMedia(files, notes, readOrSkip);
    for (const file of filterByKind(files, 'audio-metadata')) {
      if (!media.some(({metadataPath}) => metadataPath === file.path)) {
        const reason = 'Its recording was renamed or isn’t in the zip.';
        skippedFiles.push({name: file.fileName, reason});
      }
    }
    return {notes, media, skippedFiles};
  }

  async extractFiles(zipPath, files, task) {
    const totalBytes = sumSizes(files.map(({entry}) => entry));
    if (totalBytes > (await this.fileSystem.getFreeBytes())) {
      throw new AppError(
        `free space must be at least ${totalBytes} bytes`,
        'There isn’t enough free space on this phone to unpack this zip.',
      );
    }
    filterByKind(files, 'note').forEach(({entry}) =>
      assertNoteSize(entry.size),
    );
    let completedBytes = 0;
    for (const {entry, path} of files) {
      await this.zipReader.extractEntry(zipPath, entry, path, byteCount => {
        completedBytes += byteCount;
        task.reportProgress(completedBytes / (totalBytes || 1));
      });
    }
  }

  async readNotes(files) {
    const notes = [];
    for (const {path, fileName} of filterByKind(files, 'note')) {
      const text = await this.stagedFileReader.readText(path).catch(error => {
        throw error instanceof AppError
          ? new AppError(error.message, `${fileName}: ${error.userMessage}`)
          : error;
      });
      notes.push({fileName: fileName.replace(/\.markdown$/i, '.md'), text});
    }
    return notes;
  }

  /** Resolves to a note for each text file, except the unedited readable copy. */
  async readEditedTexts(files, readOrSkip) {
    const readText = file =>
      readOrSkip(file, this.stagedFileReader.readText(file.path));
    const manifests = [];
    // In a zip without its note, the readable text is the only copy of the words.
    if (filterByKind(files, 'note').length > 0) {
      for (const file of filterByKind(files, 'manifest')) {
        manifests.push(parseManifest(await readText(file)));
      }
    }
    const notes = [];
    for (const file of filterByKind(files, 'text')) {
      const text = await readText(file);
      if (text !== null && !isUneditedText(manifests, text)) {
        notes.push({fileName: getTextNoteName(manifests, file.fileName), text});
      }
    }
    return notes;
  }

  async readMedia(files, notes, readOrSkip) {
    const referencedKeys = new Set(
      notes
        .flatMap(({text}) => parseNoteContent(text).tokens)
        .map(({type, id}) => type + id),
    );
    const metadataPaths = new Map(
      filterByKind(files, 'audio-metadata').map(({id, path}) => [id, path]),
    );
    const claimedKeys = new Set();
    const media = [];
    for (const file of filterByKind(files, 'audio', 'tab')) {
      const {kind: type, path} = file;
      // Of several files with one id, the first keeps it.
      const id = claimedKeys.has(type + file.id) ? null : file.id;
      claimedKeys.add(type + id);
      // A note's own media is kept byte for byte, even if it does not open.
      const item = referencedKeys.has(type + id)
        ? {type, path, isReferenced: true}
        : await readOrSkip(file, this.readExtraMedia(file));
      if (item) {
        const hasMetadata = type === 'audio' && id && metadataPaths.has(id);
        const metadataPath = hasMetadata ? metadataPaths.get(id) : null;
        media.push({...item, id, metadataPath});
      }
    }
    return media;
  }

  readExtraMedia({kind, path, fileName}) {
    return kind === 'audio'
      ? this.stagedFileReader.readRecording(path, fileName)
      : this.stagedFileReader.readTab(path);
  }
}
