import {action, makeObservable, observableShallow} from 'mobx';
import {formatTokenMarker} from '../../formats/tokens';
import {Emitter} from '../../utils/emitter';
import {AppError} from '../../utils/errors';
import {createId} from '../../utils/ids';

const MIN_RECORDING_MS = 500;
// An encoder that is stopped this early may not have finalized a file.
const MAX_UNFINALIZED_SHORT_MS = 1000;

/**
 * Takes a finished recording into its note. Each step can be repeated, so a
 * retry or the next launch continues where a save stopped.
 */
export class PendingRecordingStore {
  /** By id: {pending, cause}, with `cause` 'save-failed' or 'unplayable'. */
  failures = new Map();
  /** The recordings of this process, which recovery must leave alone. */
  ownIds = new Set();
  noteCreatedEmitter = new Emitter();

  constructor(collaborators) {
    this.pendingFiles = collaborators.pendingRecordingFiles;
    this.recordingFiles = collaborators.recordingFiles;
    this.recordingStore = collaborators.recordingStore;
    this.noteStore = collaborators.noteStore;
    this.mediaStore = collaborators.mediaStore;
    this.messageStore = collaborators.messageStore;
    makeObservable(this, {failures: observableShallow, setFailure: action});
  }

  /** `listener` receives the new note of a recording that was started without one. */
  onNoteCreated(listener) {
    return this.noteCreatedEmitter.subscribe(listener);
  }

  /** Writes the manifest, and resolves to the pending recording. */
  async create({note, directoryPath = '', quality}) {
    const id = createId();
    const manifest = {
      noteId: note?.id ?? null,
      notePath: note?.path ?? null,
      directoryPath,
      quality,
      createdAt: new Date().toISOString(),
    };
    this.ownIds.add(id);
    try {
      await this.pendingFiles.writeManifest(id, manifest);
    } catch (error) {
      throw new AppError(
        `cannot write the manifest of recording ${id}: ${error.message}`,
        'Couldn’t start recording. Check that your phone has free space.',
      );
    }
    return {...this.toPending(id, manifest), noteKey: note?.key};
  }

  /** Resolves to whether the recording is in a note. Never rejects. */
  async save(pending) {
    this.setFailure(pending, null);
    try {
      const isReady = await this.moveIntoMedia(pending);
      if (isReady) {
        await this.insertToken(pending);
      }
      return isReady;
    } catch {
      this.setFailure(pending, 'save-failed');
      return false;
    }
  }

  async discard(pending) {
    try {
      await this.pendingFiles.remove(pending.id);
      this.setFailure(pending, null);
    } catch (error) {
      this.messageStore.showError(error, 'Couldn’t delete the recording.');
    }
  }

  /** Resolves to the path of the audio, wherever a failed save left it. */
  async findAudioPath({id, absolutePath}) {
    return (await this.pendingFiles.hasAudio(id))
      ? absolutePath
      : this.recordingFiles.getAbsolutePath(id);
  }

  /** Saves or reports the recordings that an earlier process left behind. */
  async recover() {
    const ids = await this.pendingFiles.listIds().catch(() => []);
    for (const id of ids.filter(each => !this.ownIds.has(each))) {
      await this.noteStore.waitForIndex();
      const manifest = await this.pendingFiles.readManifest(id);
      if (await this.save(this.toPending(id, manifest))) {
        this.messageStore.showToast('Your last recording was recovered.');
      }
    }
  }

  toPending(id, manifest) {
    return {...manifest, id, absolutePath: this.pendingFiles.getAudioPath(id)};
  }

  setFailure(pending, cause) {
    if (cause) {
      this.failures.set(pending.id, {pending, cause});
    } else {
      this.failures.delete(pending.id);
    }
  }

  findNote({id, noteKey, noteId, notePath}) {
    const {notes} = this.noteStore;
    return (
      notes.find(note => note.recordingIds.includes(id)) ??
      notes.find(note => note.key === noteKey) ??
      notes.find(note => note.path === notePath) ??
      notes.find(note => noteId && note.id === noteId)
    );
  }

  /** Resolves to whether `media/` has playable audio for `pending`. */
  async moveIntoMedia(pending) {
    const {id} = pending;
    if (!(await this.pendingFiles.hasAudio(id))) {
      const isMoved =
        (await this.recordingFiles.getAudioStatus(id)) !== 'missing';
      if (!isMoved) {
        await this.discard(pending);
      }
      return isMoved;
    }
    const header = await this.readHeader(id);
    const isTooShort = header
      ? header.durationMs < MIN_RECORDING_MS
      : pending.elapsedMs < MAX_UNFINALIZED_SHORT_MS;
    if (isTooShort) {
      await this.discard(pending);
      this.messageStore.showToast('Recording too short');
      return false;
    }
    if (!header) {
      this.setFailure(pending, 'unplayable');
      return false;
    }
    await this.writeMetadata(pending, header);
    await this.recordingFiles.moveAudioIn(pending.absolutePath, id);
    this.mediaStore.registerMedia({type: 'audio', id});
    return true;
  }

  /** Resolves to null if the file is no valid M4A, and rejects if it is unreadable. */
  async readHeader(id) {
    try {
      return await this.pendingFiles.readHeader(id);
    } catch (error) {
      if (error instanceof AppError) {
        return null;
      }
      throw error;
    }
  }

  /** Returns null for a note's first recording, then "Recording 2" and so on. */
  createLabel(earlierIds) {
    const labels = earlierIds.map(id =>
      this.mediaStore.getMediaName({type: 'audio', id}),
    );
    let number = earlierIds.length + 1;
    while (labels.includes(`Recording ${number}`)) {
      number += 1;
    }
    return number > 1 ? `Recording ${number}` : null;
  }

  async writeMetadata(pending, header) {
    const {id, noteId, quality, createdAt, peaks} = pending;
    const label = this.createLabel(this.findNote(pending)?.recordingIds ?? []);
    await this.recordingFiles.updateMetadata(id, {
      header,
      defaults: {
        noteId,
        quality,
        createdAt,
        label,
        loopStartMs: null,
        loopEndMs: null,
        peaks,
      },
    });
    this.mediaStore.setMediaName({type: 'audio', id}, label ?? '');
  }

  async insertToken(pending) {
    const {id} = pending;
    const token = {type: 'audio', id};
    // The chip then appears complete, with no loading state.
    await this.recordingStore.loadRecording(id);
    const note = this.findNote(pending);
    if (!note) {
      await this.createNote(pending, token);
    } else if (!note.recordingIds.includes(id)) {
      const isOnDisk = await this.noteStore
        .addToken(note, token)
        .catch(() => this.createNote(pending, token));
      if (!isOnDisk) {
        // The note retries its own save. The manifest covers a process that ends first.
        return;
      }
    }
    await this.discard(pending);
  }

  async createNote({id, directoryPath}, token) {
    const body = `${formatTokenMarker(token)}\n`;
    const note = await this.noteStore.createNote({body, directoryPath});
    // Only `noteId` is lost if this fails, and the note refers to the recording.
    await this.recordingFiles
      .updateMetadata(id, {changes: {noteId: note.id}})
      .catch(() => {});
    if (this.ownIds.has(id)) {
      this.noteCreatedEmitter.emit(note);
    }
    return note;
  }
}
