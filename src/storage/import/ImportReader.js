import {toPlainText} from '../../formats/markdown/plain_text';
import {parseNoteText} from '../../formats/notes/front_matter';
import {createSlug} from '../../formats/notes/note_names';
import {AppError} from '../../utils/errors';
import {removeExtension} from '../../utils/file_names';

// Up to 60 characters of the first line, cut between words where it has several.
const OPENING_WORDS_PATTERN = /\S.{0,59}(?=\s|$)|\S{60}/u;
const CHORDPRO_TITLE_PATTERN = /^\{(?:title|t)[: ]([^}\r\n]+)\}/im;
const DEFAULT_TITLES = {audio: 'Imported recording', tab: 'Imported tab'};

function isTabFile(fileName, text) {
  return (
    /\.tab\.json$/i.test(fileName ?? '') ||
    (/^\s*\{\s*"/.test(text) && /"(tuning|frets)"\s*:/.test(text))
  );
}

/** A picked file has no name, so its title or first line gives it one. */
function createNoteFileName(fileName, text) {
  if (fileName) {
    return `${removeExtension(fileName)}.md`;
  }
  const {fields, body} = parseNoteText(text);
  if (fields.title) {
    return `${createSlug(fields.title)}.md`;
  }
  const titleText = CHORDPRO_TITLE_PATTERN.exec(body)?.[1] ?? toPlainText(body);
  const opening = OPENING_WORDS_PATTERN.exec(titleText)?.[0].trim();
  return `${opening ?? 'Imported note'}.md`;
}

/**
 * Reads a staged file, and changes nothing under the root. The result is
 * {notes, media, skippedFiles, title}:
 *
 * - a note is {fileName, text};
 * - media is {type, id, path, isReferenced, metadataPath, name, header}, with a
 *   null `id` if it came without one;
 * - a skipped file is {name, reason};
 * - `title` names the note that holds the media if `notes` is empty.
 */
export class ImportReader {
  constructor({archiveReader, stagedFileReader}) {
    this.archiveReader = archiveReader;
    this.stagedFileReader = stagedFileReader;
  }

  async readImport(stagedFile, task) {
    const {
      notes = [],
      media = [],
      skippedFiles = [],
    } = await this.readContent(stagedFile, task);
    if (notes.length === 0 && media.length === 0) {
      const [skippedFile] = skippedFiles;
      throw new AppError(
        'archive has no usable entry',
        skippedFile
          ? `Nothing in this zip could be imported. ${skippedFile.name}: ${skippedFile.reason}`
          : 'This zip has no notes, recordings or tabs in it.',
      );
    }
    const title = media[0]?.name || DEFAULT_TITLES[media[0]?.type];
    return {notes, media, skippedFiles, title};
  }

  async readContent(stagedFile, task) {
    const {path, fileName} = stagedFile;
    const reader = this.stagedFileReader;
    switch (await reader.detectFormat(path)) {
      case 'zip':
        return this.archiveReader.readArchive(stagedFile, task);
      case 'audio':
        return {media: [await reader.readRecording(path, fileName)]};
      case 'text':
        return this.readTextContent(stagedFile);
      default:
        throw new AppError(
          `file at path ${path} has an unsupported format`,
          'Riffleaf can’t open this kind of file. It imports zip, Markdown, text, tab and M4A files.',
        );
    }
  }

  async readTextContent({path, fileName}) {
    const text = await this.stagedFileReader.readText(path);
    if (text === '') {
      throw new AppError(
        `file at path ${path} is empty`,
        'This file is empty.',
      );
    }
    return isTabFile(fileName, text)
      ? {media: [await this.stagedFileReader.readTab(path)]}
      : {notes: [{fileName: createNoteFileName(fileName, text), text}]};
  }
}
