import fontkit from '@pdf-lib/fontkit';
import {PDFDocument, PDFHexString, rgb} from 'pdf-lib';
import {AppError} from '../../utils/errors';
import {encodeUtf8} from '../../utils/utf8';
import {isWebUrl} from '../web_urls';
import {ACCIDENTAL_UNITS_PER_EM, ACCIDENTALS} from './accidentals';
import {COLORS, MARGIN, PAGE_HEIGHT, PAGE_WIDTH} from './page_style';
import {layOutSong} from './song_layout';
import {Typesetter} from './Typesetter';

// The Typesetter adds up single characters, which ligatures would contradict.
const FONT_FEATURES = {liga: false, kern: false};

/** The fonts lack `missingCharacters`, so the PDF would lose text. */
class MissingCharactersError extends AppError {
  constructor(missingCharacters) {
    const list = missingCharacters.join(' ');
    super(`fonts have no glyph for ${list}`, `The PDF can’t show ${list}.`);
    this.missingCharacters = missingCharacters;
  }
}

function addLink(page, {url, width, size}, x, y) {
  const {context} = page.doc;
  // A hex string needs no escapes, whatever the URL contains.
  const hex = Array.from(encodeUtf8(url), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
  const annotation = context.obj({
    Type: 'Annot',
    Subtype: 'Link',
    Rect: [x, y - size / 4, x + width, y + size],
    Border: [0, 0, 0],
    A: {S: 'URI', URI: PDFHexString.of(hex)},
  });
  page.node.addAnnot(context.register(annotation));
}

function drawItem(page, item, fonts) {
  const x = MARGIN + item.x;
  const y = PAGE_HEIGHT - MARGIN - item.y;
  const color = rgb(...COLORS[item.color]);
  if (item.type === 'path') {
    const borderWidth = item.thickness;
    page.drawSvgPath(item.path, {x, y, borderColor: color, borderWidth});
    return;
  }
  const {text, size, url} = item;
  if (item.type === 'accidental') {
    const scale = size / ACCIDENTAL_UNITS_PER_EM;
    page.drawSvgPath(ACCIDENTALS.get(text).path, {x, y, color, scale});
  } else {
    page.drawText(text, {x, y, color, size, font: fonts[item.font]});
  }
  if (url && isWebUrl(url)) {
    addLink(page, item, x, y);
  }
}

async function embedUsedFonts(pdf, pages, fontFiles) {
  const names = new Set(pages.flat().flatMap(item => item.font ?? []));
  const fonts = {};
  for (const name of names) {
    fonts[name] = await pdf.embedFont(fontFiles[name], {
      subset: true,
      features: {...FONT_FEATURES},
    });
  }
  return fonts;
}

/**
 * Resolves to the bytes of the PDF of `song`; see layOutSong. `fontFiles` has the
 * bytes of each font in FONT_FILE_NAMES. `onProgress(fraction)` is awaited before
 * each page, and may throw to stop.
 */
export async function createSongPdf(song, fontFiles, onProgress) {
  const typesetter = new Typesetter(
    Object.fromEntries(
      Object.entries(fontFiles).map(([name, bytes]) => [
        name,
        fontkit.create(bytes),
      ]),
    ),
  );
  const pages = layOutSong(typesetter, song);
  if (typesetter.missingCharacters.size > 0) {
    throw new MissingCharactersError([...typesetter.missingCharacters]);
  }

  const pdf = await PDFDocument.create();
  pdf.registerFontkit(fontkit);
  pdf.setTitle(song.title);
  pdf.setCreator('Riffleaf');
  const fonts = await embedUsedFonts(pdf, pages, fontFiles);
  for (const [index, items] of pages.entries()) {
    await onProgress(index / pages.length);
    const page = pdf.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
    items.forEach(item => drawItem(page, item, fonts));
  }
  return pdf.save();
}
