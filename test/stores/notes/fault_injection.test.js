import {getMediaPath} from '../../../src/formats/media_paths';
import {createTestApp} from '../../support/create_test_app';
import {
  deleteNoteAndMedia,
  findNote,
  formatNoteFile,
  openNoteAt,
  RECORDING_MARKER,
  TAB_MARKER,
  TAB_TEXT,
} from '../../support/note_helpers';
import {AUDIO_PATH, TAB_PATH} from '../../support/sample_ids';

const NOTE_PATH = 'Songs/ferry.md';
const SAVED_BODY = `saved line\n${RECORDING_MARKER}\n${TAB_MARKER}\n`;
const INITIAL_FILES = {
  [NOTE_PATH]: formatNoteFile('Ferry', SAVED_BODY),
  'Songs/harbour.md': `sibling line\n${RECORDING_MARKER}`,
  'ferry.md': 'namesake line',
  [AUDIO_PATH]: 'audio',
  [TAB_PATH]: TAB_TEXT,
};

// Each scenario starts with NOTE_PATH open and "typed line" not yet saved.
const SCENARIOS = [
  {name: 'save', run: ({noteDocument}) => noteDocument.save()},
  {
    name: 'save with a conflict',
    prepare: ({files}) =>
      files.write(NOTE_PATH, `${files.readText(NOTE_PATH)}outside line`),
    run: ({noteDocument}) => noteDocument.save(),
    extraLines: ['outside line'],
  },
  {
    name: 'save after an outside move',
    prepare: ({files}) => files.move(NOTE_PATH, 'Album/boat.md'),
    run: ({noteDocument}) => noteDocument.save(),
  },
  {
    name: 'rename to a taken name',
    run: ({noteStore, note}) => noteStore.renameNote(note, 'Harbour'),
  },
  {
    name: 'move to a taken name',
    run: ({noteStore, note}) => noteStore.moveNote(note, ''),
  },
  {
    name: 'directory rename',
    run: ({directoryStore}) => directoryStore.renameDirectory('Songs', 'Album'),
  },
  {
    name: 'delete with media',
    run: ({note, ...app}) => deleteNoteAndMedia(app, note),
    isDeletion: true,
  },
];

async function prepareScenario(scenario) {
  const app = await createTestApp({files: INITIAL_FILES});
  const noteDocument = await openNoteAt(app, NOTE_PATH);
  noteDocument.setBody(`${SAVED_BODY}typed line`);
  scenario.prepare?.(app);
  await jest.advanceTimersByTimeAsync(0);
  return {...app, noteDocument, note: findNote(app, NOTE_PATH)};
}

/** Runs `scenario` until it settles or hangs, with `intercept(operationIndex)`. */
async function runScenario(scenario, intercept) {
  jest.clearAllTimers();
  const app = await prepareScenario(scenario);
  let operationCount = 0;
  app.device.fs.intercept = () => intercept(operationCount++);
  scenario.run(app).catch(() => {});
  await jest.advanceTimersByTimeAsync(0);
  return {...app, operationCount};
}

/** Restarts, and resolves to the `lines` and the referenced media that are lost. */
async function findLosses(app, lines) {
  const {noteStore, storageRoot} = await app.restart();
  const losses = lines.filter(
    line => !noteStore.notes.some(note => note.body.includes(line)),
  );
  for (const token of noteStore.notes.flatMap(note => note.tokens)) {
    if ((await storageRoot.getFileStatus(getMediaPath(token))) === 'missing') {
      losses.push(getMediaPath(token));
    }
  }
  return losses;
}

function injectFailure() {
  throw new Error('injected failure');
}

describe.each(SCENARIOS)('$name', scenario => {
  const {extraLines = [], isDeletion} = scenario;
  const savedLines = [
    'sibling line',
    'namesake line',
    ...extraLines,
    ...(isDeletion ? [] : ['saved line']),
  ];
  const allLines = isDeletion ? savedLines : [...savedLines, 'typed line'];

  /** Calls `check(faultIndex)` for each file operation of the scenario. */
  async function forEachOperation(check) {
    const {operationCount} = await runScenario(scenario, () => {});
    expect(operationCount).toBeGreaterThan(3);
    for (let faultIndex = 0; faultIndex < operationCount; faultIndex++) {
      expect({faultIndex, losses: await check(faultIndex)}).toEqual({
        faultIndex,
        losses: [],
      });
    }
  }

  it('loses no saved text or media when the process ends at any operation', () =>
    forEachOperation(async faultIndex => {
      const app = await runScenario(
        scenario,
        index => index >= faultIndex && new Promise(() => {}),
      );
      return findLosses(app, savedLines);
    }));

  it.each([
    ['any one operation fails', (index, faultIndex) => index === faultIndex],
    [
      'all operations from any one on fail',
      (index, faultIndex) => index >= faultIndex,
    ],
  ])('loses nothing, typed text included, when %s', (description, shouldFail) =>
    forEachOperation(async faultIndex => {
      const app = await runScenario(
        scenario,
        index => shouldFail(index, faultIndex) && injectFailure(),
      );
      app.device.fs.intercept = null;
      await jest.advanceTimersByTimeAsync(5000);
      return findLosses(app, allLines);
    }),
  );
});
