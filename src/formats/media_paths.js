import {UUID_SOURCE} from '../utils/ids';

export const MEDIA_DIRECTORY = 'media';

const UUID_PATTERN = new RegExp(`^${UUID_SOURCE}$`);

const FILE_NAME_PATTERN = new RegExp(
  `^(${UUID_SOURCE})\\.(m4a|audio\\.json|tab\\.json)$`,
);

function buildMediaPath(id, extension) {
  if (!UUID_PATTERN.test(id)) {
    throw new Error(`id must be a UUID, received ${JSON.stringify(id)}`);
  }
  return `${MEDIA_DIRECTORY}/${id}.${extension}`;
}

export function getAudioPath(id) {
  return buildMediaPath(id, 'm4a');
}

export function getAudioMetadataPath(id) {
  return buildMediaPath(id, 'audio.json');
}

export function getTabPath(id) {
  return buildMediaPath(id, 'tab.json');
}

/** Returns the path of the file that `token` cannot do without. */
export function getMediaPath({type, id}) {
  return type === 'audio' ? getAudioPath(id) : getTabPath(id);
}

/**
 * Returns {token, isPrimary, nameKey} for a file in the media directory, or null
 * for a foreign file. `nameKey` is the JSON key that holds its name, if any.
 */
export function parseMediaFileName(fileName) {
  const [, id, extension] = FILE_NAME_PATTERN.exec(fileName) ?? [];
  switch (extension) {
    case 'm4a':
      return {token: {type: 'audio', id}, isPrimary: true, nameKey: null};
    case 'audio.json':
      return {token: {type: 'audio', id}, isPrimary: false, nameKey: 'label'};
    case 'tab.json':
      return {token: {type: 'tab', id}, isPrimary: true, nameKey: 'name'};
    default:
      return null;
  }
}
