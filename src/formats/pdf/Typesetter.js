import {ACCIDENTAL_UNITS_PER_EM, ACCIDENTALS} from './accidentals';
import {FONT_FILE_NAMES} from './page_style';

const TAB_SPACES = '    ';
const INVISIBLE_CHARACTERS =
  /[\p{Cc}\u00ad\u200b-\u200f\u2028-\u202e\u2060\ufe00-\ufe0f\ufeff]/gu;

function cleanText(text) {
  return text
    .normalize('NFC')
    .replace(/\t/g, TAB_SPACES)
    .replace(INVISIBLE_CHARACTERS, '');
}

function isSpace(glyph) {
  return glyph.character === ' ';
}

function sumWidths(glyphs) {
  return glyphs.reduce((sum, glyph) => sum + glyph.width, 0);
}

/** Splits `glyphs` after a space where it can, and inside a word where it must. */
function wrapGlyphs(glyphs, maxWidth) {
  const lines = [];
  let lineStart = 0;
  let wordStart = 0;
  let width = 0;
  glyphs.forEach((glyph, index) => {
    if (index > 0 && isSpace(glyphs[index - 1])) {
      wordStart = index;
    }
    if (width + glyph.width > maxWidth && !isSpace(glyph)) {
      const lineEnd = wordStart > lineStart ? wordStart : index;
      lines.push(glyphs.slice(lineStart, lineEnd));
      lineStart = lineEnd;
      width = sumWidths(glyphs.slice(lineEnd, index));
    }
    width += glyph.width;
  });
  return [...lines, glyphs.slice(lineStart)];
}

/** Joins neighbouring glyphs of one run and font. An accidental has no font. */
function createTextItems(glyphs, x, y) {
  const items = [];
  glyphs.forEach(({character, font, width, run}, index) => {
    const previous = glyphs[index - 1];
    if (!font || previous?.run !== run || previous.font !== font) {
      const type = font ? 'text' : 'accidental';
      items.push({...run, type, text: '', font, x, y, width: 0});
    }
    const item = items[items.length - 1];
    item.text += character;
    item.width += width;
    x += width;
  });
  return items;
}

/**
 * Turns text into rows: {height, items}. `fonts` has a fontkit font for each key
 * of FONT_FILE_NAMES. A character that none of them has would vanish from the
 * page, so it is collected in `missingCharacters`.
 */
export class Typesetter {
  missingCharacters = new Set();

  constructor(fonts) {
    this.fonts = fonts;
    this.metricsCache = new Map();
  }

  /** Wraps `runs`, each {text, font?, color?, url?}, between `x` and `x + maxWidth`. */
  layOutRuns(runs, style, {x = 0, maxWidth}) {
    const glyphs = runs.flatMap(run => this.createGlyphs({...style, ...run}));
    const baseline = style.lineHeight / 2 + style.size * 0.32;
    return wrapGlyphs(glyphs, maxWidth).map(lineGlyphs => ({
      height: style.lineHeight,
      items: createTextItems(lineGlyphs, x, baseline),
    }));
  }

  /** Returns the items of `text` on one line. */
  layOutLabel(text, style, x = 0) {
    return this.layOutRuns([{text}], style, {x, maxWidth: Infinity})[0].items;
  }

  measureText(text, style) {
    return sumWidths(this.createGlyphs({...style, text}));
  }

  createGlyphs(run) {
    return Array.from(cleanText(run.text), character => {
      const {font, advance} = this.getMetrics(character, run.font);
      return {character, font, width: advance * run.size, run};
    });
  }

  getMetrics(character, preferredFont) {
    const key = preferredFont + character;
    if (!this.metricsCache.has(key)) {
      this.metricsCache.set(key, this.findMetrics(character, preferredFont));
    }
    return this.metricsCache.get(key);
  }

  findMetrics(character, preferredFont) {
    if (ACCIDENTALS.has(character)) {
      const {advanceWidth} = ACCIDENTALS.get(character);
      return {font: null, advance: advanceWidth / ACCIDENTAL_UNITS_PER_EM};
    }
    // The fonts differ in coverage, so another one may have the character.
    const codePoint = character.codePointAt(0);
    const font = [preferredFont, ...Object.keys(FONT_FILE_NAMES)].find(name =>
      this.fonts[name].hasGlyphForCodePoint(codePoint),
    );
    if (!font) {
      this.missingCharacters.add(character);
      return {font: preferredFont, advance: 0};
    }
    const {advanceWidth} = this.fonts[font].glyphForCodePoint(codePoint);
    return {font, advance: advanceWidth / this.fonts[font].unitsPerEm};
  }
}
