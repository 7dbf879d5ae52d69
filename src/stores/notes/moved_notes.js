// A file from elsewhere has no id, and is recognized by its body.
function isSameNote(note, content) {
  return note.id
    ? content.fields.id === note.id
    : !content.fields.id && note.body !== '' && content.body === note.body;
}

/**
 * Resolves to a Map from each of `missingNotes` to its new path, if exactly one
 * of `newEntries` is that note.
 */
export async function findMovedNotes(missingNotes, newEntries, noteFiles) {
  const contentsByPath = new Map();
  for (const entry of newEntries.filter(({isDownloaded}) => isDownloaded)) {
    const content = await noteFiles.readContent(entry).catch(() => null);
    if (content) {
      contentsByPath.set(entry.path, content);
    }
  }
  const newPaths = new Map();
  for (const note of missingNotes) {
    const paths = [...contentsByPath.keys()].filter(path =>
      isSameNote(note, contentsByPath.get(path)),
    );
    if (paths.length === 1) {
      newPaths.set(note, paths[0]);
      contentsByPath.delete(paths[0]);
    }
  }
  return newPaths;
}
