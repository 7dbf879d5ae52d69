import {ICLOUD_PATH} from '../../../dev/fakes/icloud_container';
import {getTabPath} from '../../../src/formats/media_paths';
import {findTokens} from '../../../src/formats/tokens';
import {MemoryVolume} from '../../fakes/memory_volume';
import {createTestApp} from '../../support/create_test_app';
import {
  NOTE_PATH,
  NOTE_TEXT,
  openTabEditor,
  readFirstFret,
} from '../../support/open_test_tab';
import {
  buildColumn,
  buildTabText,
  TAB_ID,
  TAB_PATH,
} from '../../support/tab_fixtures';
import {TestFiles} from '../../support/test_files';

async function createICloudApp() {
  const volume = new MemoryVolume();
  const iCloudFiles = new TestFiles(volume, ICLOUD_PATH);
  iCloudFiles.write(NOTE_PATH, NOTE_TEXT);
  iCloudFiles.write(TAB_PATH, buildTabText());
  const app = await createTestApp({
    platform: 'ios',
    volume,
    isICloudAvailable: true,
    settings: {storageLocation: 'icloud'},
  });
  return {...app, iCloudFiles, container: app.device.ICloudContainer};
}

describe('a tab in iCloud', () => {
  it('downloads when it is read', async () => {
    const {container, tabStore} = await createICloudApp();
    await container.evict(TAB_PATH);

    const reading = tabStore.readTab(TAB_ID);
    await jest.advanceTimersByTimeAsync(2000);

    expect((await reading).name).toBe('Intro riff');
  });

  it('is offline, not missing, when the download fails', async () => {
    const {container, tabStore} = await createICloudApp();
    await container.evict(TAB_PATH);
    container.setOffline(true);

    const loading = tabStore.loadTab(TAB_ID);
    await jest.advanceTimersByTimeAsync(60000);

    expect((await loading).status).toBe('offline');
  });

  it('gets one copy in its note for a conflict version', async () => {
    const {container, tabStore, noteStore, iCloudFiles} =
      await createICloudApp();
    await container.addConflictVersion(
      TAB_PATH,
      buildTabText({columns: [buildColumn({1: 9})]}),
    );

    await tabStore.loadTab(TAB_ID);
    await noteStore.rescan();
    await tabStore.saveAll();

    const [, ...copies] = findTokens(iCloudFiles.readText(NOTE_PATH));
    expect(
      copies.map(({id}) => readFirstFret(iCloudFiles, getTabPath(id))),
    ).toEqual([9]);
  });

  it('saves its pending edits locally when iCloud vanishes', async () => {
    const app = await createICloudApp();
    const {editor} = await openTabEditor(app);
    editor.enterDigit(3);

    app.container.setAvailable(false);
    await app.device.AppState.setState('active');
    await jest.advanceTimersByTimeAsync(1000);

    expect(readFirstFret(app.files)).toBe(3);
  });
});
