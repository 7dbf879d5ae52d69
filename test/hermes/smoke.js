import {runMain} from './runtime';
import {createTestApp} from '../support/create_test_app';

runMain(async () => {
  const {storageRoot} = await createTestApp({platform: 'android'});
  await storageRoot.writeText('a/b.md', 'é');
  console.log(await storageRoot.readText('a/b.md'));
});
