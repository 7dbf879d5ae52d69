import {autorun} from 'mobx';
import {createTestApp} from '../../support/create_test_app';
import {openNoteAt} from '../../support/note_helpers';

function getPaths(directoryStore) {
  return directoryStore.directories.map(({path}) => path);
}

it('lists directories in tree order, with the notes in and below each', async () => {
  const {directoryStore} = await createTestApp({
    files: {
      'b/1.md': '',
      'A side/2.md': '',
      'A/demos/3.md': '',
      'A/4.md': '',
      'C/cover.png': '',
      '5.md': '',
    },
  });

  expect(directoryStore.directories).toMatchObject([
    {path: 'A', name: 'A', depth: 1, noteCount: 2},
    {path: 'A/demos', name: 'demos', depth: 2, noteCount: 1},
    {path: 'A side', noteCount: 1},
    {path: 'b', noteCount: 1},
    {path: 'C', noteCount: 0},
  ]);
});

it('recounts after a move, and not after a save', async () => {
  const app = await createTestApp({files: {'Songs/a.md': ''}});
  const noteCounts = [];
  autorun(() => noteCounts.push(app.directoryStore.directories[0].noteCount));
  const noteDocument = await openNoteAt(app, 'Songs/a.md');

  noteDocument.setBody('typed');
  await noteDocument.save();
  await app.noteStore.moveNote(noteDocument.note, '');

  expect(noteCounts).toEqual([1, 0]);
});

it('hides the media directory and dot-directories', async () => {
  const {directoryStore} = await createTestApp({
    files: {'media/a.m4a': '', '.obsidian/app.json': ''},
  });

  expect(directoryStore.directories).toEqual([]);
});

describe('createDirectory', () => {
  it('creates a nested directory with a trimmed name', async () => {
    const {directoryStore} = await createTestApp({files: {'Songs/a.md': ''}});

    await directoryStore.createDirectory('Songs', ' Зима ');

    expect(getPaths(directoryStore)).toEqual(['Songs', 'Songs/Зима']);
  });

  it.each([
    ['  ', 'Give the folder a name'],
    ['../up', 'can’t contain'],
    ['..', 'can’t start with a dot'],
    ['Media', 'reserved'],
    ['雨'.repeat(100), 'too long'],
    ['songs', 'already exists'],
  ])('refuses the name %j with the reason', async (name, reason) => {
    const {directoryStore} = await createTestApp({files: {'Songs/a.md': ''}});

    await expect(
      directoryStore.createDirectory('', name),
    ).rejects.toMatchObject({
      userMessage: expect.stringContaining(reason),
    });
    expect(getPaths(directoryStore)).toEqual(['Songs']);
  });

  it('refuses a 17th level and names the limit', async () => {
    const {directoryStore} = await createTestApp();
    const deepestPath = await directoryStore.createDirectory(
      `${'d/'.repeat(14)}d`,
      'd',
    );

    await expect(
      directoryStore.createDirectory(deepestPath, 'd'),
    ).rejects.toMatchObject({
      userMessage: 'Folders go up to 16 levels deep.',
    });
  });
});

describe('renameDirectory', () => {
  it('saves a pending edit of an open note to the new path', async () => {
    const app = await createTestApp({
      files: {'Songs/demos/a.md': '', 'Songs 2/b.md': ''},
    });
    const noteDocument = await openNoteAt(app, 'Songs/demos/a.md');
    noteDocument.setBody('just typed');

    await app.directoryStore.renameDirectory('Songs', 'Album');
    await noteDocument.close();

    expect(app.files.listPaths()).toEqual(['Album/demos/a.md', 'Songs 2/b.md']);
    expect(app.files.readText('Album/demos/a.md')).toBe('just typed');
  });

  it('changes only the letter case', async () => {
    const {directoryStore} = await createTestApp({files: {'songs/a.md': ''}});

    await directoryStore.renameDirectory('songs', 'Songs');

    expect(getPaths(directoryStore)).toEqual(['Songs']);
  });

  it('refuses the name of a sibling', async () => {
    const {directoryStore, files} = await createTestApp({
      files: {'A/a.md': '', 'B/b.md': ''},
    });

    await expect(
      directoryStore.renameDirectory('A', 'b'),
    ).rejects.toMatchObject({userMessage: '“b” already exists here.'});
    expect(files.listPaths()).toEqual(['A/a.md', 'B/b.md']);
  });
});

describe('deleteDirectory', () => {
  it('deletes a tree that holds only .DS_Store', async () => {
    const {directoryStore} = await createTestApp({
      files: {'Songs/demos/.DS_Store': ''},
    });

    await directoryStore.deleteDirectory('Songs');

    expect(directoryStore.directories).toEqual([]);
  });

  it.each(['a.md', 'cover.png', '.hidden', '.a.md.icloud', 'demos/a.md'])(
    'refuses a directory that has gained %s since the last scan',
    async path => {
      const {directoryStore, files} = await createTestApp();
      await directoryStore.createDirectory('', 'Songs');
      files.write(`Songs/${path}`, '');

      await expect(
        directoryStore.deleteDirectory('Songs'),
      ).rejects.toMatchObject({userMessage: 'Folder not empty'});
      expect(files.exists(`Songs/${path}`)).toBe(true);
    },
  );
});

it('sorts numbers in directory names by value', async () => {
  const {directoryStore} = await createTestApp({
    files: {'Set 10/a.md': '', 'Set 2/a.md': ''},
  });

  expect(directoryStore.directories.map(({name}) => name)).toEqual([
    'Set 2',
    'Set 10',
  ]);
});
