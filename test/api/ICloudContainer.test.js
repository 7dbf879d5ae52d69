import {readFileSync} from 'node:fs';
import {createFakeICloudContainer} from '../../dev/fakes/icloud_container';
import {MemoryVolume} from '../fakes/memory_volume';

const nativeSource = readFileSync('ios/Riffleaf/ICloudContainer.m', 'utf8');

it('fakes exactly the methods that the native module exports', () => {
  const {setAvailable, setOffline, evict, addConflictVersion, ...methods} =
    createFakeICloudContainer({volume: new MemoryVolume(), fs: {}});

  expect(Object.keys(methods).sort()).toEqual(
    nativeSource.match(/(?<=RCT_EXPORT_METHOD\()\w+/g).sort(),
  );
});

it('opens a container that the entitlements grant', () => {
  const [, identifier] = /kContainerIdentifier = @"(.+)"/.exec(nativeSource);

  expect(readFileSync('ios/Riffleaf/Riffleaf.entitlements', 'utf8')).toContain(
    `<string>${identifier}</string>`,
  );
});
