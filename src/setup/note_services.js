import {MediaFiles} from '../storage/MediaFiles';
import {NoteFiles} from '../storage/NoteFiles';
import {ConflictVersionResolver} from '../stores/notes/ConflictVersionResolver';
import {DirectoryStore} from '../stores/notes/DirectoryStore';
import {MediaIndex} from '../stores/notes/MediaIndex';
import {MediaStore} from '../stores/notes/MediaStore';
import {NoteCreator} from '../stores/notes/NoteCreator';
import {NoteImporter} from '../stores/notes/NoteImporter';
import {NoteIndex} from '../stores/notes/NoteIndex';
import {NoteStore} from '../stores/notes/NoteStore';
import {NoteSynchronizer} from '../stores/notes/NoteSynchronizer';
import {OpenDocuments} from '../stores/notes/OpenDocuments';
import {RootRefresher} from '../stores/notes/RootRefresher';

export function createNoteServices(device, services) {
  const {storageRoot, locationStore, messageStore, lifecycle} = services;

  // Each class takes its collaborators from those constructed before it.
  const parts = {storageRoot, locationStore, messageStore};
  parts.noteFiles = new NoteFiles(parts);
  parts.mediaFiles = new MediaFiles(parts);
  parts.mediaIndex = new MediaIndex(parts);
  parts.noteIndex = new NoteIndex(parts);
  parts.noteCreator = new NoteCreator(parts);
  parts.noteImporter = new NoteImporter(parts);
  parts.synchronizer = new NoteSynchronizer(parts);
  parts.openDocuments = new OpenDocuments(parts);
  parts.conflictResolver = new ConflictVersionResolver(parts);
  parts.refresher = new RootRefresher(parts);
  const noteStore = new NoteStore(parts);

  lifecycle.onLeaveForeground(() => parts.openDocuments.saveAll());
  lifecycle.onForeground(() => noteStore.rescan());
  storageRoot.onBeforeChange(() => parts.openDocuments.saveAll());
  storageRoot.onRename((oldPath, newPath) =>
    parts.noteIndex.followRename(oldPath, newPath),
  );
  storageRoot.onChange(() => noteStore.rescan());

  return {
    noteStore,
    mediaStore: new MediaStore(parts),
    directoryStore: new DirectoryStore(parts),
  };
}

/** Resolves once the first notes can be shown. Indexing continues afterwards. */
export function startNoteServices({noteStore}) {
  return noteStore.rescan();
}
