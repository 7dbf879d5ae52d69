// Builds the release bundle of each platform, compiles it with hermesc, and
// fails if it contains a module from dev/, test/ or bench/.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {
  buildBundle,
  getHermesBinary,
  PROJECT_DIRECTORY,
} from './metro_bundle.mjs';

for (const platform of ['ios', 'android']) {
  const bundlePath = buildBundle({
    entryFile: 'index.js',
    platform,
    name: platform,
  });

  const modulePaths = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  ).sources.map(source => path.relative(PROJECT_DIRECTORY, source));
  assert.ok(modulePaths.includes('index.js'), 'source map must list index.js');
  assert.deepEqual(
    modulePaths.filter(modulePath => /^(dev|test|bench)\//.test(modulePath)),
    [],
    `the ${platform} bundle contains development modules`,
  );

  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    getHermesBinary('hermes-compiler/hermesc', 'hermesc'),
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    {stdio: 'inherit'},
  );
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${modulePaths.length} modules, ${megabytes} MB of bytecode`,
  );
}
