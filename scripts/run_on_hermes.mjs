// Bundles the entry file in the first argument and runs it on the Hermes VM.
// The entry file must pass its work to runMain from test/hermes/runtime.js.
import {spawnSync} from 'node:child_process';
import path from 'node:path';
import {buildBundle, getHermesBinary} from './metro_bundle.mjs';

const COMPLETION_LINE = 'HERMES_RUN_COMPLETE\n';

const [entryFile] = process.argv.slice(2);
const bundlePath = buildBundle({
  entryFile,
  platform: 'ios',
  name: path.basename(entryFile, '.js'),
});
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
process.exitCode = stdout.includes(COMPLETION_LINE) ? 0 : 1;
