import {toPortableFileName} from '../utils/file_names';
import {createId} from '../utils/ids';
import {getParentPath, joinPath, toFileUrl} from '../utils/paths';

// Android passes a message through a 1 MB buffer, in UTF-16 and more than once.
const MAX_MESSAGE_LENGTH = 100000;

/** The system share sheet. Its methods also resolve when the user dismisses it. */
export class ShareSheet {
  constructor({Share, fileSystem}) {
    this.Share = Share;
    this.fileSystem = fileSystem;
    // Android shares files only from the cache directory.
    this.outputDirectory = joinPath(fileSystem.cachePath, 'share');
  }

  /** Shares `text` as a message, or as a text file if it is too long for one. */
  async shareText({title, text}) {
    if (text.length <= MAX_MESSAGE_LENGTH) {
      await this.open({message: text, subject: title});
      return;
    }
    const path = await this.writeOutputFile(`${title}.txt`, outputPath =>
      this.fileSystem.writeText(outputPath, text),
    );
    await this.shareOutputFile({path, mimeType: 'text/plain'});
  }

  /** Shares a copy of the file at `absolutePath`, named `fileName`. */
  async shareFile({absolutePath, fileName, mimeType}) {
    const path = await this.writeOutputFile(fileName, outputPath =>
      this.fileSystem.copy(absolutePath, outputPath),
    );
    await this.shareOutputFile({path, mimeType});
  }

  /**
   * Calls `writeFile` with a new path that ends in `fileName`, since the
   * recipient sees the name on disk, and resolves to that path.
   */
  async writeOutputFile(fileName, writeFile) {
    const path = joinPath(
      this.outputDirectory,
      createId(),
      toPortableFileName(fileName),
    );
    await this.fileSystem.makeDirectory(getParentPath(path));
    try {
      await writeFile(path);
    } catch (error) {
      await this.fileSystem.remove(getParentPath(path));
      throw error;
    }
    return path;
  }

  /** Shares a `path` that writeOutputFile returned. */
  shareOutputFile({path, mimeType}) {
    return this.open({url: toFileUrl(path), type: mimeType});
  }

  /** Call at launch only: the receiving app may read a file after the sheet closes. */
  removeOutputFiles() {
    return this.fileSystem.remove(this.outputDirectory);
  }

  async open(options) {
    await this.Share.open({...options, failOnCancel: false});
  }
}
