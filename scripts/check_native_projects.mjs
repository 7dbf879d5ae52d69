// Checks what can be checked of ios/ and android/ without Apple's or Google's SDK.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {parse as parsePlist} from 'plist';
import xcode from 'xcode';
import {OUTPUT_DIRECTORY} from './metro_bundle.mjs';

const IOS_DIRECTORY = 'ios/Riffleaf';
const ANDROID_DIRECTORY = 'android/app/src';

const readText = filePath => readFileSync(filePath, 'utf8');
const readPlist = fileName =>
  parsePlist(readText(path.join(IOS_DIRECTORY, fileName)));

function listFiles(directory, pattern) {
  return readdirSync(directory, {recursive: true})
    .filter(name => pattern.test(name))
    .map(name => path.join(directory, name))
    .sort();
}

function readManifest(sourceSet) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: name => name === 'uses-permission',
  });
  return parser.parse(
    readText(`${ANDROID_DIRECTORY}/${sourceSet}/AndroidManifest.xml`),
  ).manifest;
}

/** Returns the paths of the files in the Xcode build phase of type `phaseType`. */
function listBuildPhasePaths(phaseType) {
  const {objects} = xcode
    .project('ios/Riffleaf.xcodeproj/project.pbxproj')
    .parseSync().hash.project;
  const [phase] = Object.values(objects[phaseType]);
  return phase.files
    .map(
      ({value}) =>
        objects.PBXFileReference[objects.PBXBuildFile[value].fileRef],
    )
    .map(reference => path.join('ios', reference.path.replaceAll('"', '')))
    .sort();
}

const fontPaths = listFiles('assets/fonts', /\.ttf$/);

test('every plist, manifest and resource is well-formed XML', () => {
  for (const filePath of [
    ...listFiles(IOS_DIRECTORY, /\.(plist|entitlements|xcprivacy|svg)$/),
    ...listFiles(ANDROID_DIRECTORY, /\.xml$/),
  ]) {
    assert.equal(XMLValidator.validate(readText(filePath)), true, filePath);
  }
});

test('the Xcode project compiles every native source', () => {
  assert.deepEqual(
    listBuildPhasePaths('PBXSourcesBuildPhase'),
    listFiles(IOS_DIRECTORY, /\.(m|swift)$/),
  );
});

test('the Xcode project copies every font and resource', () => {
  assert.deepEqual(listBuildPhasePaths('PBXResourcesBuildPhase'), [
    ...fontPaths,
    ...listFiles(IOS_DIRECTORY, /\.(xcassets|xcprivacy)$/),
  ]);
});

test('Info.plist registers every font', () => {
  assert.deepEqual(
    readPlist('Info.plist').UIAppFonts,
    fontPaths.map(fontPath => path.basename(fontPath)),
  );
});

test('the Android font families reference every font', () => {
  const resourceNames = listFiles(
    `${ANDROID_DIRECTORY}/main/res/font`,
    /\.xml$/,
  ).flatMap(filePath => readText(filePath).match(/(?<=@font\/)\w+/g));

  assert.deepEqual(
    resourceNames.sort(),
    fontPaths.map(fontPath =>
      path.basename(fontPath, '.ttf').toLowerCase().replace('-', '_'),
    ),
  );
});

test('Info.plist and the entitlements name the same iCloud container', () => {
  assert.deepEqual(
    Object.keys(readPlist('Info.plist').NSUbiquitousContainers),
    readPlist('Riffleaf.entitlements')[
      'com.apple.developer.ubiquity-container-identifiers'
    ],
  );
});

test('every class in the Android manifest has a source file', () => {
  const {application} = readManifest('main');

  for (const component of [
    application,
    application.activity,
    application.provider,
  ]) {
    const className = component['android:name'].slice(1);
    assert.ok(
      existsSync(`${ANDROID_DIRECTORY}/main/java/app/riffleaf/${className}.kt`),
      className,
    );
  }
});

test('the Android release manifest removes the INTERNET permission', () => {
  assert.deepEqual(readManifest('release')['uses-permission'], [
    {'android:name': 'android.permission.INTERNET', 'tools:node': 'remove'},
  ]);
});

test('the iOS privacy manifest declares no collected data and no tracking', () => {
  const manifest = readPlist('PrivacyInfo.xcprivacy');

  assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
  assert.equal(manifest.NSPrivacyTracking, false);
});

test('autolinking finds every native dependency on both platforms', () => {
  const {dependencies} = JSON.parse(
    execFileSync('npx', ['react-native', 'config']),
  );
  const linkedNames = Object.keys(dependencies).filter(
    name =>
      dependencies[name].platforms.ios && dependencies[name].platforms.android,
  );
  const nativeNames = Object.keys(
    JSON.parse(readText('package.json')).dependencies,
  ).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(`node_modules/${name}`).some(fileName =>
        fileName.endsWith('.podspec'),
      ),
  );

  assert.deepEqual(linkedNames.sort(), nativeNames.sort());
});

for (const platform of ['ios', 'android']) {
  test(`codegen generates the ${platform} sources`, () => {
    const outputDirectory = path.join(OUTPUT_DIRECTORY, 'codegen', platform);

    execFileSync('node', [
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      '--path=.',
      `--targetPlatform=${platform}`,
      `--outputPath=${outputDirectory}`,
    ]);

    assert.notDeepEqual(listFiles(outputDirectory, /ReactNativeFsSpec/), []);
  });
}
