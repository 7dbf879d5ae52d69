// Bundles the entry file in the first argument and runs it on the Hermes VM.
// The entry file must pass its work to runMain from test/hermes/runtime.js.
import {spawnSync} from 'node:child_process';
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {
  buildBundle,
  getHermesBinary,
  PROJECT_DIRECTORY,
} from './metro_bundle.mjs';

const COMPLETION_LINE = 'HERMES_RUN_COMPLETE\n';

// The VM cannot read files, so the bundle gets the fonts as global.FONT_FILES.
function prependFonts(bundlePath) {
  const directory = path.join(PROJECT_DIRECTORY, 'assets/fonts');
  const fontFiles = Object.fromEntries(
    readdirSync(directory).map(name => [
      name,
      readFileSync(path.join(directory, name), 'base64'),
    ]),
  );
  writeFileSync(
    bundlePath,
    `var FONT_FILES = ${JSON.stringify(fontFiles)};${readFileSync(bundlePath, 'utf8')}`,
  );
}

const [entryFile] = process.argv.slice(2);
const bundlePath = buildBundle({
  entryFile,
  platform: 'ios',
  name: path.basename(entryFile, '.js'),
});
prependFonts(bundlePath);
const {stdout} = spawnSync(
  getHermesBinary('hermes-engine-cli', 'hermes'),
  ['-O', '-w', bundlePath],
  {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  },
);

// The VM exits with status 0 after a rejected or abandoned promise.
process.stdout.write(stdout.replace(COMPLETION_LINE, ''));
if (!stdout.includes(COMPLETION_LINE)) {
  console.error(`${entryFile} threw, or awaited a promise that never settled`);
  process.exitCode = 1;
}
