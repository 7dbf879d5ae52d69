// A token is a note's reference to a media file: {type: 'audio' | 'tab', id}.

export const MEDIA_DIRECTORY = 'media';

export const UUID_SOURCE =
  '[0-9a-fA-F]{8}(?:-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}';

const UUID_PATTERN = new RegExp(`^${UUID_SOURCE}$`);

/** Matches every token marker, and captures its type and id. */
export const TOKEN_MARKER_PATTERN = new RegExp(
  `\\{\\{(audio|tab):(${UUID_SOURCE})\\}\\}`,
  'g',
);

export function formatTokenMarker({type, id}) {
  return `{{${type}:${id}}}`;
}

/** Returns the tokens of `body` in order, repeats included. */
export function findTokens(body) {
  return Array.from(body.matchAll(TOKEN_MARKER_PATTERN), ([, type, id]) => ({
    type,
    id,
  }));
}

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
