import {parseInputHtml} from '../../../src/formats/html/html_reader';
import {formatInputHtml} from '../../../src/formats/html/html_writer';
import {parseNoteLines} from '../../../src/formats/markdown/note_lines';

describe('parseInputHtml', () => {
  it.each([
    ['<html>\n<p>a</p>\n<br>\n<p>b</p>\n</html>', 'a\n\nb'],
    ['<html>\n<p>&nbsp; G&nbsp;&nbsp; D</p>\n</html>', '  G   D'],
    ['<html>\n<p>&#233;&#127928;</p>\n</html>', 'é🎸'],
    [
      '<html>\n<ul data-type="checkbox">\n<li checked>a</li>\n<li></li>\n</ul>\n</html>',
      '- [x] a\n- [ ] ',
    ],
    [
      '<html><p><a href="https://x.com/?a=1&copy=2">x</a></p></html>',
      '[x](https://x.com/?a=1&copy=2)',
    ],
    [
      '<html><p><b>a</b><i><b>b</b></i><i>c</i></p></html>',
      '<b>a<i>b</b>c</i>',
    ],
    ['<html><blockquote>\n<p>a</p>\n<br>\n</blockquote></html>', '> a\n>'],
    ['<html><p>a<br>b</p></html>', 'a\nb'],
    ['<html><ol><li>a</li><li>b</li></ol></html>', '1. a\n2. b'],
  ])('reads %j as %j', (html, body) => {
    expect(parseInputHtml(html).lines.map(line => line.key)).toEqual(
      parseNoteLines(body).map(line => line.key),
    );
  });

  it.each([
    '<p><span style="color: #f00">a</span></p>',
    '<p style="text-align: center">a</p>',
    '<h3>a</h3>',
    '<p><a href="file:///a">a</a></p>',
  ])('keeps the text of %j and reports the unsupported markup', html => {
    expect(parseInputHtml(`<html>${html}</html>`)).toMatchObject({
      lines: [{key: parseNoteLines('a')[0].key}],
      hasUnsupportedMarkup: true,
    });
  });
});

describe('formatInputHtml', () => {
  it.each([
    ['  G   D ', '<p>&#160; G&#160;&#160; D&#160;</p>'],
    ['<script> & "', '<p>&lt;script&gt; &amp; "</p>'],
    [
      '[x](https://a.b/?c=1&d="2")',
      '<p><a href="https://a.b/?c=1&d=%222%22">x</a></p>',
    ],
  ])('writes %j as %j', (body, html) => {
    expect(formatInputHtml(parseNoteLines(body))).toBe(`<html>${html}</html>`);
  });
});

it('keeps a URL parameter whose name starts like an entity', () => {
  const url = 'https://a.example/?b=1&reg_id=5';

  const {lines} = parseInputHtml(`<html><p><a href="${url}">a</a></p></html>`);

  expect(lines[0].runs[0].url).toBe(url);
});
