import {
  chooseMenuItem,
  getButton,
  getOption,
  loadSampleNotes,
  moveToICloud,
  openBottomTab,
  pressButtons,
  startRecording,
  swipeRowLeft,
  typeAtEnd,
  waitForElapsedSeconds,
} from '../../test/e2e/support/actions.mjs';

const MISSING_ID = '11111111-1111-4111-8111-111111111111';
const DAMAGED_ID = '22222222-2222-4222-8222-222222222222';
const LONG_TITLE =
  'The ballad of the lighthouse keeper who could not remember the second verse';
const LONG_TITLE_FILES = {
  [`Songs for the record that we will finish some day/${LONG_TITLE}.md`]: `Salt on the window\n{{audio:${MISSING_ID}}}\n{{tab:${DAMAGED_ID}}}\n`,
  [`media/${DAMAGED_ID}.tab.json`]: '{"tuning": [',
};

/** A scene that starts from the sample notes. */
function withSamples(prepare, options) {
  return {
    options,
    async prepare(page, app) {
      await loadSampleNotes(app);
      await prepare(page, app);
    },
  };
}

/** A scene that starts in the first sample note. */
function inSong(prepare, options) {
  return withSamples(async (page, app) => {
    await pressButtons(page, /^Kettle on at Five,/);
    await getButton(page, 'Play Verse melody').waitFor();
    await prepare(page, app);
  }, options);
}

function inTabEditor(prepare) {
  return inSong(async page => {
    await pressButtons(page, /^Open tab Intro riff/);
    await prepare(page);
  });
}

function inSettings(prepare, options) {
  return withSamples(async (page, app) => {
    await openBottomTab(page, 'Settings');
    await prepare(page, app);
  }, options);
}

function openRowMenu(page) {
  return getButton(page, /^Kettle on at Five,/).click({button: 'right'});
}

async function chooseRowAction(page, name) {
  await openRowMenu(page);
  await page.getByRole('menuitem', {name}).click();
}

const ON_ICLOUD = {query: '?icloud=available'};

function waitForToastToClose(page) {
  return page.getByText('Moved to iCloud.').waitFor({state: 'hidden'});
}

/** A scene that starts in the list, offline, with a note that is only in iCloud. */
function withUndownloadedNote(prepare) {
  return {
    options: {...ON_ICLOUD, files: {'Tide.md': 'Low water at six'}},
    async prepare(page, {iCloud, pressControl}) {
      await moveToICloud(page);
      iCloud.write('.Ferry.md.icloud', 'Salt on the window');
      iCloud.write(`media/.${MISSING_ID}.m4a.icloud`, '');
      iCloud.write('Tide.md', `Low water at six\n{{audio:${MISSING_ID}}}\n`);
      await pressControl('iCloud offline');
      await pressControl('Return to the foreground');
      await waitForToastToClose(page);
      await openBottomTab(page, 'Notes');
      await getButton(page, /^Ferry,/).waitFor();
      await prepare(page);
    },
  };
}

/** Leaves each later call of the volume's `method` pending. */
function suspendVolumeCalls(page, method) {
  return page.route(new RegExp(`method=${method}`), () => {});
}

/** Each scene has openPreview's `options`, and `prepare(page, app)` to reach its state. */
export const SCENES = {
  notes_empty: {prepare: page => page.getByText('No notes yet').waitFor()},
  notes: withSamples(() => {}),
  notes_long_title: {
    options: {files: LONG_TITLE_FILES},
    prepare: page => getButton(page, /^The ballad/).waitFor(),
  },
  search: withSamples(page => page.getByLabel('Search notes').fill('light')),
  search_no_results: withSamples(page =>
    page.getByLabel('Search notes').fill('zither'),
  ),
  row_menu: withSamples(openRowMenu),
  rename_sheet: withSamples(page => chooseRowAction(page, 'Rename')),
  move_sheet: withSamples(page => chooseRowAction(page, 'Move to folder')),
  delete_alert: withSamples(page => chooseRowAction(page, 'Delete')),
  toast: withSamples(async page => {
    await chooseRowAction(page, 'Move to folder');
    await getOption(page, 'Co-writes').click();
    await page.getByText('Moved to Co-writes').waitFor();
  }),
  swipe: withSamples(page => swipeRowLeft(page, /^Kettle on at Five,/)),
  scan_error: {
    async prepare(page) {
      await page.route(/method=listDirectory/, route => route.abort());
      await page.reload();
      await getButton(page, 'Try again').waitFor();
    },
  },
  undownloaded_note: withUndownloadedNote(() => {}),
  offline_note: withUndownloadedNote(page => pressButtons(page, /^Ferry,/)),
  offline_recording: withUndownloadedNote(page =>
    pressButtons(page, /^Tide,/, 'Download'),
  ),
  directory_notes: withSamples(async page => {
    await openBottomTab(page, 'Folders');
    await pressButtons(page, /^Demos,/);
  }),
  directory_not_empty: withSamples(async page => {
    await openBottomTab(page, 'Folders');
    await getButton(page, /^Demos,/).click({button: 'right'});
    await page.getByRole('menuitem', {name: 'Delete'}).click();
  }),
  directories: withSamples(page => openBottomTab(page, 'Folders')),
  directories_empty: {prepare: page => openBottomTab(page, 'Folders')},
  new_note: {prepare: page => pressButtons(page, 'New note')},
  recorded_idea: {
    async prepare(page) {
      await pressButtons(page, 'Record an idea');
      await waitForElapsedSeconds(page, 2);
      await pressButtons(page, 'Stop');
      await getButton(page, 'Play Recording').waitFor();
    },
  },
  editor: inSong(page => pressButtons(page, 'Loop', 'Play Verse melody')),
  editor_unavailable_media: {
    options: {files: LONG_TITLE_FILES},
    prepare: page => pressButtons(page, /^The ballad/),
  },
  editor_not_utf8: {
    options: {files: {'Old song.md': Buffer.from('Café at five', 'latin1')}},
    prepare: page => pressButtons(page, /^Old song/),
  },
  editor_save_failed: inSong(async (page, app) => {
    await app.pressControl('Fail writes');
    await typeAtEnd(page, 'One more line');
    await page.getByRole('alert').first().waitFor();
  }),
  remove_token_alert: inSong(page =>
    chooseMenuItem(page, 'Recording options', 'Remove'),
  ),
  read_mode: inSong(page => pressButtons(page, 'Read mode')),
  shopping_list: withSamples(page => pressButtons(page, /^Shopping,/)),
  link_sheet: inSong(async page => {
    await typeAtEnd(page, '');
    await pressButtons(page, 'Link');
    await page.getByLabel('URL').fill('abc');
    await page.keyboard.press('Enter');
  }),
  recording_sheet: inSong(page => startRecording(page, 3)),
  unsaved_recording: inSong(async page => {
    await startRecording(page, 1);
    await page.route(/method=rename/, route => route.abort());
    await pressButtons(page, 'Stop');
    await getButton(page, 'Share file').waitFor();
  }),
  microphone_sheet: inSong(page => pressButtons(page, 'Record'), {
    query: '?microphone=blocked',
  }),
  loop_sheet: inSong(page =>
    chooseMenuItem(page, 'Recording options', 'Loop start and end'),
  ),
  share_picker: inSong(page =>
    chooseMenuItem(page, 'Share', 'Recording or tab'),
  ),
  share_progress: inSong(async page => {
    await suspendVolumeCalls(page, 'readFile');
    await chooseMenuItem(page, 'Share', 'Zip with media');
    await page.getByRole('dialog').waitFor();
  }),
  player_bar: inSong(page =>
    pressButtons(page, 'Loop', 'Play Verse melody', 'Back'),
  ),
  tab_editor: inTabEditor(page => pressButtons(page, /^String 2, column 5,/)),
  tab_editor_empty: inSong(page =>
    pressButtons(page, 'Insert tab', 'Digit 2', 'Digit 5'),
  ),
  tuning_sheet: inTabEditor(page => pressButtons(page, /^Tuning/)),
  custom_tuning: inTabEditor(page => pressButtons(page, /^Tuning/, /^Custom/)),
  tempo_error: inTabEditor(page => page.getByLabel(/^Tempo/).fill('400')),
  settings: inSettings(() => {}),
  quality_sheet: inSettings(page => pressButtons(page, /^Recording quality/)),
  orphan_media: inSettings(page => pressButtons(page, /^Unused recordings/)),
  orphan_media_empty: {
    async prepare(page) {
      await openBottomTab(page, 'Settings');
      await pressButtons(page, /^Unused recordings/);
    },
  },
  note_picker: inSettings(async page => {
    await pressButtons(page, /^Unused recordings/);
    await chooseMenuItem(page, 'Tab options', 'Add to a note');
  }),
  move_progress: inSettings(async page => {
    await getOption(page, 'iCloud').click();
    await suspendVolumeCalls(page, '(rename|copyFile)');
    await pressButtons(page, 'Move files');
  }, ON_ICLOUD),
  icloud_alert: inSettings(
    page => getOption(page, 'iCloud').click(),
    ON_ICLOUD,
  ),
  icloud_lost: inSettings(async (page, app) => {
    await moveToICloud(page);
    await waitForToastToClose(page);
    await app.pressControl('iCloud available');
    await page.getByRole('alert').last().waitFor();
  }, ON_ICLOUD),
};
