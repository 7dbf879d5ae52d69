import {getTabPath} from '../../../src/formats/media_paths';
import {findTokens} from '../../../src/formats/tokens';
import {createICloudApp} from '../../support/icloud_app';
import {
  NOTE_PATH,
  NOTE_TEXT,
  openTabEditor,
  readFirstFret,
} from '../../support/open_test_tab';
import {TAB_ID, TAB_PATH} from '../../support/sample_ids';
import {buildColumn, buildTabText} from '../../support/tab_fixtures';

function createTabApp() {
  return createICloudApp({
    iCloudFiles: {[NOTE_PATH]: NOTE_TEXT, [TAB_PATH]: buildTabText()},
  });
}

describe('a tab in iCloud', () => {
  it('downloads when it is read', async () => {
    const {iCloud, tabStore} = await createTabApp();
    await iCloud.evict(TAB_PATH);

    const reading = tabStore.readTab(TAB_ID);
    await jest.advanceTimersByTimeAsync(2000);

    expect((await reading).name).toBe('Intro riff');
  });

  it('is offline, not missing, when the download fails', async () => {
    const {iCloud, tabStore} = await createTabApp();
    await iCloud.evict(TAB_PATH);
    iCloud.setOffline(true);

    const loading = tabStore.loadTab(TAB_ID);
    await jest.advanceTimersByTimeAsync(60000);

    expect((await loading).status).toBe('offline');
  });

  it('gets one copy in its note for a conflict version', async () => {
    const {iCloud, tabStore, noteStore, iCloudFiles} = await createTabApp();
    await iCloud.addConflictVersion(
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
    const app = await createTabApp();
    const {editor} = await openTabEditor(app);
    editor.enterDigit(3);

    app.iCloud.setAvailable(false);
    await app.device.AppState.setState('active');
    await jest.advanceTimersByTimeAsync(1000);

    expect(readFirstFret(app.files)).toBe(3);
  });
});
