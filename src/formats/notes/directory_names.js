import {AppError} from '../../utils/errors';
import {getCollisionKey, MAX_STEM_BYTES} from '../../utils/file_names';
import {getByteLength} from '../../utils/utf8';
import {MEDIA_DIRECTORY} from '../media_paths';

/** Returns the sentence that says why `name` is refused, or null. */
function getValidationMessage(name) {
  if (name === '') {
    return 'Give the folder a name.';
  }
  if (/[/\\:\p{Cc}]/u.test(name)) {
    return 'A folder name can’t contain /, \\ or :.';
  }
  if (name.startsWith('.')) {
    return 'A folder name can’t start with a dot.';
  }
  if (getCollisionKey(name) === MEDIA_DIRECTORY) {
    return 'The name “media” is reserved for recordings and tabs.';
  }
  if (getByteLength(name) > MAX_STEM_BYTES) {
    return 'That name is too long for a folder.';
  }
  return null;
}

/** Returns `text` without surrounding spaces, or throws an AppError. */
export function parseDirectoryName(text) {
  const name = text.trim();
  const userMessage = getValidationMessage(name);
  if (userMessage) {
    throw new AppError(
      `invalid directory name ${JSON.stringify(text)}`,
      userMessage,
    );
  }
  return name;
}
