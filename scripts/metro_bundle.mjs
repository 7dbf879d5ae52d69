import {execFileSync} from 'node:child_process';
import {mkdirSync} from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(import.meta.dirname, '..');
export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, '.output');

const BINARY_DIRECTORIES = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

/** Returns the path of this platform's `binaryName` under node_modules/`directory`. */
export function getHermesBinary(directory, binaryName) {
  return path.join(
    PROJECT_DIRECTORY,
    'node_modules',
    directory,
    BINARY_DIRECTORIES[process.platform],
    binaryName,
  );
}

/** Builds a release bundle and its source map, and returns the bundle's path. */
export function buildBundle({entryFile, platform, name, extraArguments = []}) {
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${name}.bundle`);
  execFileSync(
    'npx',
    [
      'react-native',
      'bundle',
      '--dev=false',
      '--minify=false',
      `--platform=${platform}`,
      `--entry-file=${entryFile}`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      ...extraArguments,
    ],
    {cwd: PROJECT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit']},
  );
  return bundlePath;
}
