import {ProgressTask} from '../../../src/stores/models/ProgressTask';
import {toFileUrl} from '../../../src/utils/paths';
import {buildBox, buildM4a} from '../../fakes/audio/m4a_file';
import {createTestApp} from '../../support/create_test_app';
import {
  AUDIO_PATH,
  RECORDING_ID,
  TAB_ID,
  TAB_PATH,
} from '../../support/sample_ids';
import {
  importContent,
  NOTE_PATH,
  pickContent,
  SONG_FILES,
} from '../../support/shared_song';
import {TestFiles} from '../../support/test_files';

async function importUrl({importer, incomingFiles}, url) {
  const source = await incomingFiles.resolveUrl(url);
  return (await importer.importFile(source, new ProgressTask())).notes[0];
}

function openFile(app, fileName, content) {
  new TestFiles(app.volume, '/other').write(fileName, content);
  return importUrl(app, toFileUrl(`/other/${fileName}`));
}

describe('a picked file', () => {
  it('keeps a Markdown file unchanged, named after its title', async () => {
    const app = await createTestApp();

    await importContent(app, SONG_FILES[NOTE_PATH]);

    expect(app.files.readText(NOTE_PATH)).toBe(SONG_FILES[NOTE_PATH]);
  });

  it('titles text without front matter after its first line', async () => {
    const text = '\uFEFF\r\n# Low Tide\r\nEverything you left';
    const app = await createTestApp();

    const {notes} = await importContent(app, text);

    expect(notes[0].title).toBe('Low Tide');
    expect(app.files.readText(notes[0].path)).toBe(text);
  });

  it('shortens a title from a long first line between words', async () => {
    const {notes} = await importContent(
      await createTestApp(),
      'harbour '.repeat(20),
    );

    expect(notes[0].title).toBe('harbour '.repeat(7).trim());
  });

  it.each(['{title: Silent Night}\n[G]Silent', 'PK and the band'])(
    'reads %j as text',
    async text => {
      const {notes} = await importContent(await createTestApp(), text);

      expect(notes[0].body).toBe(text);
    },
  );

  it.each(['{title:Silent Night}', '\uFEFF# hymn\r\n{t: Silent Night}\r'])(
    'titles ChordPro text after the directive in %j',
    async opening => {
      const text = `${opening}\n[G]Stille Nacht`;

      const {notes} = await importContent(await createTestApp(), text);

      expect(notes[0].title).toBe('Silent Night');
    },
  );

  it('gives a copy of a note here its own tab', async () => {
    const app = await createTestApp({files: SONG_FILES});

    const {notes} = await importContent(app, SONG_FILES[NOTE_PATH]);

    expect(notes[0].tabIds).toEqual([expect.not.stringMatching(TAB_ID)]);
  });

  it('makes a tab file a note named after the tab', async () => {
    const app = await createTestApp();

    const [note] = (await importContent(app, SONG_FILES[TAB_PATH])).notes;

    expect(note.title).toBe('Intro riff');
    expect(await app.tabStore.readTab(note.tabIds[0])).toMatchObject({
      id: note.tabIds[0],
      noteId: note.id,
    });
  });

  it('makes an M4A file a note with its recording', async () => {
    const app = await createTestApp();

    const [note] = (await importContent(app, SONG_FILES[AUDIO_PATH])).notes;

    expect(note.title).toBe('Imported recording');
    expect(app.files.readBytes(`media/${note.recordingIds[0]}.m4a`)).toEqual(
      SONG_FILES[AUDIO_PATH],
    );
  });

  it('titles a Voice Memo after its title tag', async () => {
    const tag = buildBox('©nam', buildBox('data', [1, 0], 'Kitchen take'));
    const userData = buildBox(
      'udta',
      buildBox('meta', [0], buildBox('ilst', tag)),
    );
    const memo = buildM4a({durationMs: 1000, movieBoxes: [userData]});

    const {notes} = await importContent(await createTestApp(), memo);

    expect(notes[0].title).toBe('Kitchen take');
  });

  it('reuses an identical recording', async () => {
    const app = await createTestApp({files: SONG_FILES});

    const {notes} = await importContent(app, SONG_FILES[AUDIO_PATH]);

    expect(notes[0].recordingIds).toEqual([RECORDING_ID]);
  });
});

describe('an opened URL', () => {
  it('titles the note after the decoded file name', async () => {
    const note = await openFile(await createTestApp(), '100% F# idée.txt', 'a');

    expect(note.title).toBe('100% F# idée');
  });

  it('labels a recording with its file name', async () => {
    const app = await createTestApp();

    const note = await openFile(
      app,
      'Kitchen take.m4a',
      SONG_FILES[AUDIO_PATH],
    );

    const recording = await app.recordingStore.loadRecording(
      note.recordingIds[0],
    );
    expect(recording.label).toBe('Kitchen take');
  });

  it('leaves the file of the other app where it is', async () => {
    const app = await createTestApp();

    await openFile(app, 'a.md', 'a');

    expect(app.volume.readFile('/other/a.md').toString()).toBe('a');
  });

  it('finds a note under the root instead of copying it', async () => {
    const app = await createTestApp({files: {'Songs/a.md': 'a'}});

    const note = await importUrl(app, 'file:///private/documents/Songs/a.md');

    expect(app.noteStore.notes).toEqual([note]);
  });

  it.each(['document', 'tree/root/document'])(
    'finds a note behind a %s URI of the app’s own provider',
    async uriPath => {
      const app = await createTestApp({files: {'Songs/é a.md': 'a'}});
      const documentId = encodeURIComponent('root/Songs/é a.md');

      const note = await importUrl(
        app,
        `content://app.riffleaf.documents/${uriPath}/${documentId}`,
      );

      expect(app.noteStore.notes).toEqual([note]);
    },
  );

  it.each([AUDIO_PATH, TAB_PATH])(
    'finds the note that holds %s under the root',
    async path => {
      const app = await createTestApp({files: SONG_FILES});

      const note = await importUrl(app, `file:///documents/${path}`);

      expect(app.noteStore.notes).toEqual([note]);
    },
  );

  it('puts an unused tab under the root in a note without copying it', async () => {
    const files = {[TAB_PATH]: SONG_FILES[TAB_PATH]};
    const app = await createTestApp({files});

    const note = await importUrl(app, `file:///documents/${TAB_PATH}`);

    expect(note.tabIds).toEqual([TAB_ID]);
  });

  it('resolves no provider URI to a path outside the root', async () => {
    const url = 'content://app.riffleaf.documents/document/root%2F..%2Fa.md';
    const {incomingFiles} = await createTestApp();

    expect((await incomingFiles.resolveUrl(url)).location).toBe(url);
  });

  it('consumes the copy that iOS delivered to its inbox', async () => {
    const app = await createTestApp();
    const inbox = new TestFiles(app.volume, '/cache/inbox');
    inbox.write('a.md', 'lyric');

    const note = await importUrl(app, 'file:///documents/Inbox/a.md');

    expect(note.body).toBe('lyric');
    expect(inbox.listPaths()).toEqual([]);
  });

  it.each([
    ['content://files/document/primary%3AMusic%2FLow%20Tide.md', 'Low Tide.md'],
    ['content://com.example.mail/attachment/12', null],
  ])('takes from %s the file name %s', async (url, fileName) => {
    const {incomingFiles} = await createTestApp();

    expect(await incomingFiles.resolveUrl(url)).toEqual({
      location: url,
      fileName,
    });
  });
});

describe('inserting a recording', () => {
  async function insertContent(app, content) {
    const source = await pickContent(app, content);
    await app.importer.insertRecording(
      source,
      app.noteStore.notes[0],
      new ProgressTask(),
    );
  }

  it('adds the file and its marker', async () => {
    const app = await createTestApp({files: {'a.md': 'line\n'}});

    await insertContent(app, SONG_FILES[AUDIO_PATH]);

    const [id] = app.noteStore.notes[0].recordingIds;
    expect(app.files.readText('a.md')).toBe(`line\n{{audio:${id}}}\n`);
    expect(app.files.readBytes(`media/${id}.m4a`)).toEqual(
      SONG_FILES[AUDIO_PATH],
    );
  });

  it('refuses another kind of file', async () => {
    const app = await createTestApp({files: {'a.md': 'line\n'}});

    await expect(insertContent(app, 'text')).rejects.toMatchObject({
      userMessage: 'Choose an M4A recording, such as a Voice Memo.',
    });
  });

  it('removes the media again if the note is read-only', async () => {
    const app = await createTestApp({files: {'a.md': Buffer.from([0xe9])}});

    await expect(insertContent(app, SONG_FILES[AUDIO_PATH])).rejects.toThrow();

    expect(app.files.listPaths()).toEqual(['a.md']);
  });
});
