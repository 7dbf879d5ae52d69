import {joinNoteText, parseNoteText} from '../../formats/notes/front_matter';
import {formatNewNote} from '../../formats/notes/note_content';
import {
  findDistinctTokens,
  getTokenIds,
  replaceTabMarkers,
} from '../../formats/tokens';
import {joinPath} from '../../utils/paths';

/** Writes new notes and copies. Call it inside NoteFiles.runExclusive. */
export class NoteCreator {
  /** A copy shares an open tab, whose editor goes on writing to the original. */
  isTabOpen = () => false;

  constructor({noteFiles, mediaFiles, noteIndex, mediaIndex}) {
    this.noteFiles = noteFiles;
    this.mediaFiles = mediaFiles;
    this.noteIndex = noteIndex;
    this.mediaIndex = mediaIndex;
  }

  /** Writes `text` unchanged to the free `path`. Resolves to {note, file}. */
  async createFile(path, text) {
    const file = await this.noteFiles.write(path, text);
    return {note: this.noteIndex.recordCreation(path, file), file};
  }

  /** Writes a version of `note` beside it, with its own tabs. Resolves as createNote. */
  createCopy(note, title, {header, body}) {
    const tabIds = getTokenIds(findDistinctTokens(body), 'tab');
    const {directoryPath} = note;
    return this.createNote({directoryPath, title, header, body, tabIds});
  }

  /**
   * Writes `header` and `body` under a new id and a free name, with their own
   * copies of the tabs in `tabIds`. Resolves to {note, file, copiedTabIds},
   * where `copiedTabIds` maps each original id to its copy's.
   */
  async createNote({header, body, tabIds = [], ...nameOptions}) {
    const name = await this.noteFiles.findFreeName(nameOptions);
    const draft = parseNoteText(formatNewNote({header, body}, name.title));
    const copiedTabIds = new Map();
    try {
      for (const tabId of tabIds.filter(id => !this.isTabOpen(id))) {
        const copyId = await this.mediaFiles.copyTab(tabId, draft.fields.id);
        if (copyId) {
          copiedTabIds.set(tabId, copyId);
        }
      }
      const created = await this.createFile(
        joinPath(nameOptions.directoryPath, name.fileName),
        joinNoteText({...draft, body: replaceTabMarkers(body, copiedTabIds)}),
      );
      copiedTabIds.forEach((copyId, tabId) =>
        this.mediaIndex.addCopy({type: 'tab', id: tabId}, copyId),
      );
      return {...created, copiedTabIds};
    } catch (error) {
      // Otherwise every retry of a failed save would leave more copies.
      for (const id of copiedTabIds.values()) {
        await this.mediaFiles.remove({type: 'tab', id}).catch(() => {});
      }
      throw error;
    }
  }
}
