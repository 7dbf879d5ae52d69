import {Buffer} from 'buffer';

async function callServer(method, args, body) {
  const query = new URLSearchParams({method, args: JSON.stringify(args)});
  const response = await fetch(`/volume?${query}`, {method: 'POST', body});
  if (!response.ok) {
    throw new Error(await response.text());
  }
  return response;
}

async function callForJson(method, ...args) {
  return (await callServer(method, args)).json();
}

/** MemoryVolume's methods, on the preview server's real files. */
export const httpVolume = {
  getStat: path => callForJson('getStat', path),
  listDirectory: path => callForJson('listDirectory', path),
  async readFile(path, start = 0, end = null) {
    const response = await callServer('readFile', [path, start, end]);
    return Buffer.from(await response.arrayBuffer());
  },
  writeFile: (path, content) => callServer('writeFile', [path], content),
  appendFile: (path, content) => callServer('appendFile', [path], content),
  makeDirectory: path => callForJson('makeDirectory', path),
  rename: (sourcePath, destinationPath) =>
    callForJson('rename', sourcePath, destinationPath),
  remove: path => callForJson('remove', path),
  setModifiedAt: (path, modifiedAt) =>
    callForJson('setModifiedAt', path, modifiedAt),
};
