import fc from 'fast-check';
import {
  joinNoteText,
  parseNoteText,
  setHeaderFields,
} from '../../../src/formats/notes/front_matter';

function retitle(text, title) {
  const note = parseNoteText(text);
  return joinNoteText({...note, header: setHeaderFields(note, {title})});
}

describe('parseNoteText', () => {
  it.each(['1979', 'null', 'true', '2027-01-10', '0x10'])(
    'reads the title %s as a string',
    title => {
      expect(parseNoteText(`---\ntitle: ${title}\n---\n`).fields.title).toBe(
        title,
      );
    },
  );

  it.each([
    ['a byte order mark', '\uFEFF---\ntitle: Low Tide\n---\n# Verse'],
    ['CRLF line endings', '---\r\ntitle: Low Tide\r\n---\r\n# Verse'],
    ['CR line endings', '---\rtitle: Low Tide\r---\r# Verse'],
    ['spaces after the delimiters', '--- \ntitle: Low Tide\n---\t\n# Verse'],
    ['a closing "..."', '---\ntitle: Low Tide\n...\n# Verse'],
    ['a repeated key', '---\ntitle: Old\ntitle: Low Tide\n---\n# Verse'],
    ['a quoted title', '---\ntitle: "Low Tide" # draft\n---\n# Verse'],
  ])('reads front matter with %s', (description, text) => {
    expect(parseNoteText(text)).toMatchObject({
      body: '# Verse',
      fields: {title: 'Low Tide'},
    });
  });

  it.each([
    ['a scalar', '---\nKettle on at five\n---\nFrost'],
    ['a list', '---\n- capo\n---\nFrost'],
    ['invalid YAML', '---\ntitle: [open\n---\nFrost'],
    ['empty', '---\n---\nFrost'],
    ['not closed', '---\ntitle: Low Tide\nFrost'],
    ['not on the first line', '\n---\ntitle: Low Tide\n---\nFrost'],
  ])('treats a block that is %s as body text', (description, text) => {
    expect(parseNoteText(text)).toMatchObject({header: '', body: text});
  });

  it.each(['title:', 'title: [a, b]', 'title: {a: b}'])(
    'finds no title in "%s"',
    line => {
      expect(parseNoteText(`---\n${line}\n---\n`).fields.title).toBeNull();
    },
  );

  it('keeps the byte order mark of a file without front matter out of the body', () => {
    expect(parseNoteText('\uFEFFFrost')).toMatchObject({
      header: '\uFEFF',
      body: 'Frost',
    });
  });
});

describe('joinNoteText', () => {
  it('ends the closing delimiter line before it adds a body', () => {
    const {header} = parseNoteText('---\r\ntitle: A\r\n---');

    expect(joinNoteText({header, body: 'Frost'})).toBe(
      '---\r\ntitle: A\r\n---\r\nFrost',
    );
  });
});

describe('setHeaderFields', () => {
  it('rewrites only the line of the field', () => {
    const text =
      "---\n# copy\ntitle: Old\n\ntake:   007\nsub:\n  title: 'x'\n---\nFrost";

    expect(retitle(text, 'New')).toBe(text.replace('Old', 'New'));
  });

  it.each([
    ['folded', 'title: >\n  Low\n\n  Tide'],
    ['list', 'title:\n- Low\n- Tide'],
    ['quoted-key', '"title" : Low Tide'],
  ])('replaces a whole %s entry', (description, entry) => {
    expect(retitle(`---\n${entry}\n# kept\ntake: 007\n---\n`, 'New')).toBe(
      '---\ntitle: New\n# kept\ntake: 007\n---\n',
    );
  });

  it.each(['\r\n', '\r'])('keeps the line ending %j', lineEnding => {
    const text = ['---', 'title: Old', '', 'take:  007', '---', 'Frost'].join(
      lineEnding,
    );

    expect(retitle(text, 'New')).toBe(text.replace('Old', 'New'));
  });

  it('keeps the other values of a flow mapping', () => {
    expect(retitle('---\n{title: Old, key: D}\n---\n', 'New')).toBe(
      '---\ntitle: New\nkey: D\n---\n',
    );
  });

  it('adds a block after the byte order mark, with the line ending of the body', () => {
    expect(retitle('\uFEFFa\r\nb', 'New')).toBe(
      '\uFEFF---\r\ntitle: New\r\n---\r\na\r\nb',
    );
  });

  it('writes any title so that it reads back as text', () => {
    const fragments = fc.constantFrom(
      ...':#-\'"\\{}[]&*!|>%@`, é🎸1',
      '$&',
      '---',
      'null',
    );
    const titles = fc
      .array(fragments, {minLength: 1})
      .map(parts => parts.join('').trim())
      .filter(Boolean);

    fc.assert(
      fc.property(titles, title => {
        const text = retitle('---\ntitle: Old\n---\nFrost', title);
        expect(parseNoteText(text)).toMatchObject({
          body: 'Frost',
          fields: {title},
        });
      }),
      {seed: 1, numRuns: 300},
    );
  });
});
