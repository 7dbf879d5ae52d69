import {parseDisplayLines} from '../../formats/markdown/display_lines';
import {
  getAudioMetadataPath,
  getAudioPath,
  getTabPath,
} from '../../formats/media_paths';
import {FONT_FILE_NAMES} from '../../formats/pdf/page_style';
import {createSongPdf} from '../../formats/pdf/song_pdf';
import {
  describeMediaItem,
  findMediaItem,
  formatSharedText,
} from '../../formats/shared_text';
import {formatAsciiTab} from '../../formats/tabs/tab_ascii';
import {serializeTabJson} from '../../formats/tabs/tab_json';
import {
  formatManifest,
  getRecordingEntryName,
  MANIFEST_ENTRY_NAME,
} from '../../formats/zip/note_archive';
import {yieldToEventLoop} from '../../utils/batches';
import {AppError, withUserMessage} from '../../utils/errors';
import {toPortableFileName} from '../../utils/file_names';
import {encodeUtf8} from '../../utils/utf8';

function assertNoProblem({token, name, problem}) {
  if (problem) {
    throw new AppError(
      `cannot export ${token.type} ${token.id}: ${problem}`,
      `Couldn’t share “${name}”: ${problem}.`,
    );
  }
}

function toSongLine(line, mediaItems) {
  if (line.type !== 'token') {
    return line;
  }
  const item = findMediaItem(mediaItems, line.token);
  if (item.tab) {
    return {type: 'tab', name: item.name, tab: item.tab};
  }
  const type = line.token.type === 'audio' ? 'recording' : 'notice';
  return {type, text: describeMediaItem(item)};
}

/**
 * Builds what the share sheet receives: {title, text}, or {path, mimeType} for a
 * file. `content` comes from ExportReader.readNote, and `task` is a ProgressTask.
 */
export class Exporter {
  constructor(collaborators) {
    this.fileSystem = collaborators.fileSystem;
    this.storageRoot = collaborators.storageRoot;
    this.exportReader = collaborators.exportReader;
    this.shareSheet = collaborators.shareSheet;
    this.bundledFonts = collaborators.bundledFonts;
    this.zipWriter = collaborators.zipWriter;
  }

  exportMarkdown(content) {
    return {title: content.title, text: formatSharedText(content)};
  }

  async exportTabText(id) {
    const item = await this.exportReader.readMediaItem({type: 'tab', id});
    assertNoProblem(item);
    return {title: item.name, text: formatAsciiTab(item.tab)};
  }

  async exportMediaFile(token, note) {
    const item = await this.exportReader.readMediaItem(token);
    if (!item.isAvailable) {
      assertNoProblem(item);
    }
    const stem = note ? `${note.title} - ${item.name}` : item.name;
    if (token.type === 'tab') {
      const bytes = await this.readTabBytes(item);
      return this.writeBytes(`${stem}.tab.json`, 'application/json', bytes);
    }
    const sourcePath = this.storageRoot.getAbsolutePath(getAudioPath(token.id));
    return this.writeOutput(`${stem}.m4a`, 'audio/mp4', path =>
      this.fileSystem.copy(sourcePath, path),
    );
  }

  async exportPdf({title, body, mediaItems}, task) {
    const fontFiles = {};
    for (const [name, fileName] of Object.entries(FONT_FILE_NAMES)) {
      fontFiles[name] = await this.bundledFonts.readFont(fileName);
    }
    const lines = parseDisplayLines(body).map(line =>
      toSongLine(line, mediaItems),
    );
    const bytes = await createSongPdf({title, lines}, fontFiles, fraction => {
      task.reportProgress(fraction);
      return yieldToEventLoop();
    });
    return this.writeBytes(`${title}.pdf`, 'application/pdf', bytes);
  }

  /** Leaves out the media items that are not available; tell the user first. */
  async exportZip(content, task) {
    const {note, title, mediaItems} = content;
    const text = formatSharedText(content);
    const textFileName = toPortableFileName(`${title}.txt`);
    const manifest = formatManifest({textFileName, text});
    const sources = [
      {
        name: toPortableFileName(note.fileName),
        bytes: await this.readNoteBytes(content),
      },
      {name: textFileName, bytes: encodeUtf8(text)},
      {name: MANIFEST_ENTRY_NAME, bytes: encodeUtf8(manifest)},
    ];
    for (const item of mediaItems.filter(each => each.isAvailable)) {
      sources.push(...(await task.waitFor(this.listMediaSources(item))));
    }
    return this.writeOutput(`${title}.zip`, 'application/zip', path =>
      this.zipWriter.writeZip(path, sources, fraction =>
        task.reportProgress(fraction),
      ),
    );
  }

  async listMediaSources(item) {
    const {type, id} = item.token;
    if (type === 'tab') {
      return [{name: getTabPath(id), bytes: await this.readTabBytes(item)}];
    }
    const audioSource = {
      name: getRecordingEntryName(id, item.name),
      path: this.storageRoot.getAbsolutePath(getAudioPath(id)),
      size: (await this.storageRoot.getStat(getAudioPath(id))).size,
    };
    const name = getAudioMetadataPath(id);
    return (await this.storageRoot.getFileStatus(name)) === 'missing'
      ? [audioSource]
      : [audioSource, {name, bytes: await this.readBytes(name)}];
  }

  // The text differs from the file after a failed save. Otherwise the file is
  // exact, also when it is not UTF-8.
  async readNoteBytes({note, fileText}) {
    const savedText = await this.storageRoot
      .readText(note.path)
      .catch(() => null);
    return savedText?.replace(/\0/g, '') === fileText
      ? this.readBytes(note.path)
      : encodeUtf8(fileText);
  }

  async readTabBytes({token, tab, hasUnsavedEdits}) {
    return hasUnsavedEdits
      ? encodeUtf8(serializeTabJson(tab))
      : this.readBytes(getTabPath(token.id));
  }

  async readBytes(path) {
    await this.storageRoot.download(path);
    const {size} = await this.storageRoot.getStat(path);
    const absolutePath = this.storageRoot.getAbsolutePath(path);
    return this.fileSystem.readBytes(absolutePath, 0, size);
  }

  writeBytes(fileName, mimeType, bytes) {
    return this.writeOutput(fileName, mimeType, path =>
      this.fileSystem.appendBytes(path, bytes),
    );
  }

  async writeOutput(fileName, mimeType, writeFile) {
    const path = await withUserMessage(
      this.shareSheet.writeOutputFile(fileName, writeFile),
      'Couldn’t make the file. Check that your phone has free space.',
    );
    return {path, mimeType};
  }
}
