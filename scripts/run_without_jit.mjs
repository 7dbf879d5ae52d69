// Bundles the entry file in the first argument and runs it on Node's
// interpreter, for a benchmark whose baseline does not run on Hermes.
import {spawnSync} from 'node:child_process';
import path from 'node:path';
import {build} from 'vite';

// Inside node_modules, the bundle finds the packages that it imports.
const OUTPUT_DIRECTORY = 'node_modules/.cache/riffleaf_jitless';
const BUNDLE_NAME = 'bundle.mjs';

await build({
  configFile: false,
  logLevel: 'error',
  build: {
    ssr: process.argv[2],
    outDir: OUTPUT_DIRECTORY,
    rolldownOptions: {output: {entryFileNames: BUNDLE_NAME}},
  },
});
process.exitCode = spawnSync(
  process.execPath,
  ['--jitless', '--no-expose-wasm', path.join(OUTPUT_DIRECTORY, BUNDLE_NAME)],
  {stdio: 'inherit'},
).status;
