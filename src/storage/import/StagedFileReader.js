import {assertNoteSize} from '../../formats/notes/note_content';
import {parseTabJson} from '../../formats/tabs/tab_json';
import {getReadableStem} from '../../formats/zip/note_archive';
import {createEncodingError, isUtf8Text} from '../../utils/utf8';
import {readAudioHeader} from '../RecordingFiles';

const SIGNATURE_BYTES = 512;

// By the first bytes of the file, read as Latin-1. A UTF-16 file has NULs, but
// counts as text so that its message names the encoding.
const SIGNATURES = [
  ['zip', /^PK[^ -~\s]/],
  ['audio', /^[^]{4}ftyp/],
  ['text', /^(\xff\xfe|\xfe\xff)/],
  ['unsupported', /^(%PDF-|\{\\rtf)|\0/],
];

/** Identifies and checks files in the cache. Bad content throws an AppError. */
export class StagedFileReader {
  constructor({fileSystem}) {
    this.fileSystem = fileSystem;
  }

  /** Resolves to 'zip', 'audio', 'text' or 'unsupported'. A picked file has no name. */
  async detectFormat(path) {
    const {isDirectory, size} = await this.fileSystem.getStat(path);
    if (isDirectory) {
      return 'unsupported';
    }
    const length = Math.min(size, SIGNATURE_BYTES);
    const bytes = await this.fileSystem.readBytes(path, 0, length);
    const head = String.fromCharCode(...bytes);
    return SIGNATURES.find(([, pattern]) => pattern.test(head))?.[0] ?? 'text';
  }

  async readText(path) {
    const {size} = await this.fileSystem.getStat(path);
    assertNoteSize(size);
    const text = await this.fileSystem.readText(path);
    if (!isUtf8Text(text, size)) {
      throw createEncodingError(path);
    }
    return text;
  }

  /** Resolves to the imported media of a playable M4A file. */
  async readRecording(path, fileName) {
    const header = await readAudioHeader(this.fileSystem, path);
    const name = fileName ? getReadableStem(fileName) : (header.title ?? '');
    return {type: 'audio', id: null, path, name, header};
  }

  /** Resolves to the imported media of a valid tab file. */
  async readTab(path) {
    const {name} = parseTabJson(await this.readText(path));
    return {type: 'tab', id: null, path, name};
  }
}
