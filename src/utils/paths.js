// Paths use "/" separators. The relative path of the storage root is ''.

export function joinPath(...segments) {
  return segments.filter(segment => segment !== '').join('/');
}

export function getParentPath(path) {
  return path.slice(0, Math.max(path.lastIndexOf('/'), 0));
}

export function getBaseName(path) {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function toFileUrl(absolutePath) {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}
