// How the iOS and Android inputs read and write HTML. A paragraph is {type,
// isChecked, characters}, and a character is {unit, b, i, a, span}: one UTF-16
// unit and the value of each inline tag around it.
import {Parser} from 'htmlparser2';

const INLINE_TAGS = ['a', 'b', 'i', 'span'];
const ATTRIBUTE_NAMES = {a: 'href', span: 'style'};
const CONTAINERS = {
  checkboxList: {opener: '<ul data-type="checkbox">', closer: '</ul>'},
  unorderedList: {opener: '<ul>', closer: '</ul>'},
  blockQuote: {opener: '<blockquote>', closer: '</blockquote>'},
};
const ENTITIES = {amp: '&', lt: '<', gt: '>'};
const ESCAPES = {'&': '&amp;', '<': '&lt;', '>': '&gt;'};

export function createParagraph(type = 'p', isChecked = false) {
  return {type, isChecked, characters: []};
}

export function getText(paragraph) {
  return paragraph.characters.map(({unit}) => unit).join('');
}

function isBlank(paragraph) {
  return paragraph.type === 'p' && paragraph.characters.length === 0;
}

/** Any other named entity, such as &nbsp;, stays as text. */
function decodeEntities(text) {
  return text.replace(/&(?:#(\d+)|(amp|lt|gt));/g, (match, code, name) =>
    code ? String.fromCodePoint(code) : ENTITIES[name],
  );
}

export function parseNativeHtml(html, platform) {
  if (!/^<html>.*<\/html>$/s.test(html)) {
    throw new Error(`html must be wrapped in <html>, received ${html}`);
  }
  const paragraphs = [];
  const styles = {};
  let containerType = 'p';
  const handler = {
    onopentag(name, attributes) {
      if (INLINE_TAGS.includes(name)) {
        styles[name] = attributes[ATTRIBUTE_NAMES[name]] ?? true;
      } else if (name === 'ul') {
        containerType = attributes['data-type']
          ? 'checkboxList'
          : 'unorderedList';
      } else if (name === 'blockquote') {
        containerType = 'blockQuote';
      } else if (name !== 'html') {
        const type = /^h\d$/.test(name) ? name : containerType;
        paragraphs.push(createParagraph(type, 'checked' in attributes));
      }
    },
    onclosetag(name) {
      delete styles[name];
      if (name === 'ul' || name === 'blockquote') {
        containerType = 'p';
      }
    },
    ontext(text) {
      const {type, characters} = paragraphs.at(-1);
      for (const unit of decodeEntities(text).split('')) {
        const isCollapsed =
          platform === 'android' &&
          unit === ' ' &&
          (characters.at(-1)?.unit ?? ' ') === ' ';
        if (!isCollapsed) {
          // htmlStyle makes the headings bold, which removes their bold marks.
          const b = /^h\d$/.test(type) ? undefined : styles.b;
          characters.push({...styles, b, unit});
        }
      }
    },
  };
  new Parser(handler, {decodeEntities: false}).end(html);
  while (platform === 'android' && paragraphs.length > 1) {
    if (!isBlank(paragraphs.at(-1))) {
      break;
    }
    paragraphs.pop();
  }
  return paragraphs;
}

function escapeText(text, platform) {
  const html = text
    .replaceAll('\u200b', '')
    .replace(/[&<>]/g, character => ESCAPES[character]);
  return platform === 'ios'
    ? html
    : html
        .replace(/[^ -~]/gu, character => `&#${character.codePointAt(0)};`)
        .replace(/ (?= )/g, '&nbsp;');
}

function formatOpeningTag(name, value) {
  return value === true
    ? `<${name}>`
    : `<${name} ${ATTRIBUTE_NAMES[name]}="${value}">`;
}

/** Android closes every tag at each change of style; iOS only those that end. */
function formatCharacters(characters, platform) {
  const openNames = [];
  let html = '';
  let text = '';
  let previous = {};
  for (const character of [...characters, {unit: '', isEnd: true}]) {
    const hasChanged = name => character[name] !== previous[name];
    if (character.isEnd || INLINE_TAGS.some(hasChanged)) {
      html += escapeText(text, platform);
      text = '';
      const endedIndex =
        platform === 'ios' ? openNames.findIndex(hasChanged) : 0;
      const endedNames = endedIndex === -1 ? [] : openNames.splice(endedIndex);
      html += endedNames.reduceRight((tags, name) => `${tags}</${name}>`, '');
      for (const name of INLINE_TAGS) {
        if (character[name] && !openNames.includes(name)) {
          openNames.push(name);
          html += formatOpeningTag(name, character[name]);
        }
      }
    }
    text += character.unit;
    previous = character;
  }
  return html;
}

function formatParagraph(paragraph, platform) {
  const {type, isChecked, characters} = paragraph;
  const tag = type.endsWith('List') ? 'li' : type.replace('blockQuote', 'p');
  if (tag === 'p' && characters.length === 0) {
    return '<br>';
  }
  const content = formatCharacters(characters, platform);
  return `<${tag}${isChecked ? ' checked' : ''}>${content}</${tag}>`;
}

export function formatNativeHtml(paragraphs, platform) {
  if (paragraphs.length === 1 && isBlank(paragraphs[0])) {
    return platform === 'ios' ? '<html>\n<p></p>\n</html>' : '<html>\n</html>';
  }
  const dropsLast = platform === 'ios' && isBlank(paragraphs.at(-1));
  const elements = (dropsLast ? paragraphs.slice(0, -1) : paragraphs).flatMap(
    (paragraph, index) => {
      const {type} = paragraph;
      return [
        paragraphs[index - 1]?.type !== type && CONTAINERS[type]?.opener,
        formatParagraph(paragraph, platform),
        paragraphs[index + 1]?.type !== type && CONTAINERS[type]?.closer,
      ].filter(Boolean);
    },
  );
  return ['<html>', ...elements, '</html>'].join('\n');
}
