import {autorun} from 'mobx';
import {createTestApp} from '../../support/create_test_app';
import {
  findNote,
  openNoteAt,
  RECORDING,
  RECORDING_MARKER,
} from '../../support/note_helpers';
import {SONG_FILES} from '../../support/shared_song';

const TREE_FILES = {
  'Root.md': 'ferry',
  'Songs/Top.md': 'ferry',
  'Songs/Demos/Nested.md': 'ferry',
  'Songs 2/Sibling.md': 'ferry',
};

function finishIndexing() {
  return jest.advanceTimersByTimeAsync(100);
}

/** Starts an app whose list is observed, as it is on screen. */
async function createListApp(files) {
  const app = await createTestApp({files});
  autorun(() => app.noteListStore.visibleNotes);
  await finishIndexing();
  return app;
}

function listTitles({noteListStore}) {
  return noteListStore.visibleNotes.map(note => note.title);
}

function searchTitles(app, query) {
  app.noteListStore.setQuery(query);
  return listTitles(app);
}

describe('search', () => {
  it.each([
    ['Don\u2019t close the cafe\u0301', "don't"],
    ['Don\u2019t close the cafe\u0301', 'cafe'],
    ['Don\u2019t close the cafe\u0301', 'caf\u00E9'],
    ["Don't close", 'DON\u2019T'],
    ["Don't close", 'dont'],
    ['Тихая река', 'ТИХАЯ'],
    ['ΟΔΟΣ', 'οδος'],
    ['İstanbul', 'istanbul'],
    ['Tromsø, Straße', 'tromso strasse'],
    ['静かな雨の歌', '雨の歌'],
    ['slow 🎸 take', '🎸'],
    ['B♭ then F♯m', 'bb f#m'],
    ['un**believ**able', 'unbelievable'],
    ['first line\nsecond verse', 'verse first'],
    ['[Chorus] slide 9\\7', '[chorus] 9\\7'],
  ])('finds the body %j by the query %j', async (body, query) => {
    const app = await createListApp({'Match.md': body, 'Other.md': 'plain'});

    expect(searchTitles(app, query)).toEqual(['Match']);
  });

  it.each([
    ['emphasis markers', '**loud**', '**'],
    ['token markers', RECORDING_MARKER, 'audio'],
    ['front matter', '---\nmood: gloomy\n---\ntext', 'gloomy'],
    ['a note with only one of two words', 'low tide', 'low moon'],
  ])('does not match %s', async (description, content, query) => {
    const app = await createListApp({'Song.md': content});

    expect(searchTitles(app, query)).toEqual([]);
  });

  it.each([
    ['title', 'cafe song'],
    ['recording label', 'melody'],
    ['tab name', 'intro riff'],
  ])('finds a note by its %s', async (description, query) => {
    const app = await createListApp({...SONG_FILES, 'Other.md': 'plain'});

    expect(searchTitles(app, query)).toEqual(['Café song']);
  });

  it('lists every note for a blank query', async () => {
    const app = await createListApp(TREE_FILES);

    expect(searchTitles(app, '  ')).toHaveLength(4);
  });

  it('covers the current directory and those below it', async () => {
    const app = await createListApp(TREE_FILES);

    app.noteListStore.selectDirectory('Songs');

    expect(searchTitles(app, 'ferry')).toEqual(['Nested', 'Top']);
  });

  it('replaces the old words of an edited note', async () => {
    const app = await createListApp({'Song.md': 'ferry'});
    const noteDocument = await openNoteAt(app, 'Song.md');

    noteDocument.setBody('harbour');
    await noteDocument.close();
    await finishIndexing();

    expect(searchTitles(app, 'harbour')).toEqual(['Song']);
    expect(searchTitles(app, 'ferry')).toEqual([]);
  });

  it('updates open results after an outside edit', async () => {
    const app = await createListApp({'Song.md': 'ferry'});
    app.noteListStore.setQuery('harbour');

    app.files.write('Song.md', 'harbour');
    await app.device.AppState.setState('active');
    await finishIndexing();

    expect(listTitles(app)).toEqual(['Song']);
  });

  it('follows a renamed recording', async () => {
    const app = await createListApp({'Song.md': RECORDING_MARKER});

    app.mediaStore.setMediaName(RECORDING, 'Bridge hum');
    await finishIndexing();

    expect(searchTitles(app, 'hum')).toEqual(['Song']);
  });

  it('releases the record of a deleted note', async () => {
    const app = await createListApp({'Song.md': 'ferry'});

    await app.noteStore.deleteNote(findNote(app, 'Song.md'));

    expect(app.searchStore.records.size).toBe(0);
  });

  it('is incomplete until every note has been indexed', async () => {
    const files = Object.fromEntries(
      Array.from({length: 70}, (_, index) => [`${index}.md`, 'ferry']),
    );
    const app = await createTestApp({files});
    expect(app.searchStore.isComplete).toBe(false);

    await finishIndexing();

    expect(app.searchStore.isComplete).toBe(true);
    expect(searchTitles(app, 'ferry')).toHaveLength(70);
  });
});

describe('the selected directory', () => {
  it('falls back to its parent when it is removed outside the app', async () => {
    const app = await createListApp(TREE_FILES);
    app.noteListStore.selectDirectory('Songs/Demos');

    app.files.remove('Songs/Demos');
    await app.noteStore.rescan();

    expect(app.noteListStore.directoryPath).toBe('Songs');
  });

  it('ignores the rename of a directory with the same prefix', async () => {
    const {noteListStore} = await createListApp(TREE_FILES);
    noteListStore.selectDirectory('Songs 2');

    noteListStore.followRename('Songs', 'Tunes');

    expect(noteListStore.directoryPath).toBe('Songs 2');
  });
});
