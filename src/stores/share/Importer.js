import {MEDIA_DIRECTORY, parseMediaFileName} from '../../formats/media_paths';
import {joinNoteText, parseNoteText} from '../../formats/notes/front_matter';
import {
  formatTokenMarker,
  insertTokenMarker,
  TOKEN_MARKER_PATTERN,
} from '../../formats/tokens';
import {MediaTransaction} from '../../storage/import/MediaTransaction';
import {AppError} from '../../utils/errors';
import {joinPath} from '../../utils/paths';

/** Repoints the markers in `text`, and appends those of `extraTokens`. */
function updateMarkers(text, newMarkers, extraTokens) {
  const {header, body} = parseNoteText(text);
  const repointedBody = body.replace(
    TOKEN_MARKER_PATTERN,
    marker => newMarkers.get(marker) ?? marker,
  );
  const newBody = appendMarkers(repointedBody, extraTokens);
  return newBody === body ? text : joinNoteText({header, body: newBody});
}

function appendMarkers(body, tokens) {
  return tokens.reduce((text, token) => insertTokenMarker(text, token), body);
}

function findNoteWithToken(notes, token) {
  return notes.find(({body}) => body.includes(formatTokenMarker(token)));
}

/**
 * Imports a source of IncomingFiles, completely or not at all, and never replaces
 * a file. `task` is a ProgressTask.
 */
export class Importer {
  constructor(collaborators) {
    this.fileSystem = collaborators.fileSystem;
    this.storageRoot = collaborators.storageRoot;
    this.noteStore = collaborators.noteStore;
    this.mediaStore = collaborators.mediaStore;
    this.incomingFiles = collaborators.incomingFiles;
    this.importReader = collaborators.importReader;
    this.stagedFileReader = collaborators.stagedFileReader;
  }

  /** Resolves to {notes, skippedFiles}. A file under the root is not copied. */
  async importFile(source, task) {
    const ownNote = await this.resolveOwnFile(source);
    if (ownNote) {
      return {notes: [ownNote], skippedFiles: []};
    }
    return this.incomingFiles.withStagedCopy(source, async stagedFile => {
      const content = await this.importReader.readImport(stagedFile, task);
      const notes = await this.runTransaction(task, (transaction, created) =>
        this.addContent(content, transaction, created),
      );
      return {notes, skippedFiles: content.skippedFiles};
    });
  }

  /**
   * Resolves to the note that is `source` or holds it as media, or to undefined
   * for a file from elsewhere. Unused media gets a new note.
   */
  async resolveOwnFile(source) {
    const {incomingFiles, mediaStore, noteStore, storageRoot} = this;
    const isSource = path =>
      incomingFiles.isSameFile(source, storageRoot.getAbsolutePath(path));
    await noteStore.rescan();
    const token = parseMediaFileName(source.fileName ?? '')?.token;
    if (!token || !isSource(joinPath(MEDIA_DIRECTORY, source.fileName))) {
      return noteStore.notes.find(({path}) => isSource(path));
    }
    await noteStore.waitForIndex();
    return (
      findNoteWithToken(noteStore.notes, token) ??
      noteStore.createNote({
        title: mediaStore.getMediaName(token),
        body: appendMarkers('', [token]),
      })
    );
  }

  /** Adds an M4A file to `note`, at the caret if the note is in the editor. */
  insertRecording(source, note, task) {
    return this.incomingFiles.withStagedCopy(source, async stagedFile => {
      const {path, fileName} = stagedFile;
      if ((await this.stagedFileReader.detectFormat(path)) !== 'audio') {
        throw new AppError(
          `file at path ${path} is not an M4A file`,
          'Choose an M4A recording, such as a Voice Memo.',
        );
      }
      const media = await this.stagedFileReader.readRecording(path, fileName);
      await this.runTransaction(task, async transaction => {
        const token = await transaction.addMedia(media);
        await transaction.writeIds(() => note.id);
        // After a failed save the marker stays in memory and is retried.
        await this.noteStore.addToken(note, token);
      });
    });
  }

  // Media comes first, so a process that ends halfway leaves no broken chip.
  async addContent({notes, media, title}, transaction, createdNotes) {
    const newMarkers = new Map();
    const extraTokens = [];
    for (const item of media) {
      const token = await transaction.addMedia(item);
      if (item.isReferenced) {
        newMarkers.set(formatTokenMarker(item), formatTokenMarker(token));
      } else {
        extraTokens.push(token);
      }
    }

    if (notes.length === 0) {
      const body = appendMarkers('', extraTokens);
      createdNotes.push(await this.noteStore.createNote({title, body}));
    }
    for (const [index, {fileName, text}] of notes.entries()) {
      const tokens = index === 0 ? extraTokens : [];
      createdNotes.push(
        await this.noteStore.importNoteFile({
          fileName,
          text: updateMarkers(text, newMarkers, tokens),
        }),
      );
    }
    await transaction.writeIds(
      token => findNoteWithToken(createdNotes, token)?.id ?? null,
    );
  }

  /**
   * Awaits addFiles(transaction, createdNotes) and resolves to the notes that it
   * pushed. If it fails, those notes and the transaction's media are removed.
   */
  async runTransaction(task, addFiles) {
    task.disableCancel();
    const transaction = new MediaTransaction(this);
    const createdNotes = [];
    try {
      await this.mediaStore.runExclusive(() =>
        addFiles(transaction, createdNotes),
      );
      return createdNotes;
    } catch (error) {
      for (const note of createdNotes) {
        await this.noteStore.deleteNote(note);
      }
      await transaction.rollBack();
      throw error;
    } finally {
      // This also reloads the chips whose file was missing until now.
      await this.noteStore.rescan();
    }
  }
}
