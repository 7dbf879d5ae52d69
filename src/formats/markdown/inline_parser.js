import MarkdownIt from 'markdown-it';
import {encodeUrlDelimiters, isWebUrl} from '../web_urls';
import {createRun} from './runs';

const MARKUP_PATTERN = /[*_\\<]|\]\(/;
// Code spans, images and wiki links, which the editor shows as they are written.
const LITERAL_PATTERN =
  /(`+)(?:[^`]+\1)?|!\[[^[\]]*\]\([^()]*\)|\[\[[^[\]]*\]\]/y;
const STYLE_TAG_PATTERN = /<\/?[bi]>/y;

/** Returns an inline rule that turns a match of `pattern` into a `type` token. */
function createPatternRule(pattern, type) {
  return (state, isSilent) => {
    pattern.lastIndex = state.pos;
    const match = pattern.exec(state.src);
    if (!match || pattern.lastIndex > state.posMax) {
      return false;
    }
    if (!isSilent) {
      state.push(type, '', 0).content = match[0];
    }
    state.pos = pattern.lastIndex;
    return true;
  };
}

function createParser() {
  const markdown = new MarkdownIt('zero').enable([
    'emphasis',
    'escape',
    'link',
  ]);
  markdown.normalizeLink = encodeUrlDelimiters;
  markdown.validateLink = isWebUrl;
  const {ruler} = markdown.inline;
  ruler.before('link', 'literal', createPatternRule(LITERAL_PATTERN, 'text'));
  ruler.push('style_tag', createPatternRule(STYLE_TAG_PATTERN, 'style_tag'));
  return markdown;
}

let parser = null;

/** Makes each <b> or <i> that has a closing tag an emphasis token. */
function pairStyleTags(tokens) {
  const openTokens = {};
  for (const token of tokens) {
    if (token.type !== 'style_tag') {
      continue;
    }
    const name = token.content.includes('b') ? 'strong' : 'em';
    if (!token.content.includes('/')) {
      openTokens[name] = token;
    } else if (openTokens[name]) {
      Object.assign(openTokens[name], {tag: name, nesting: 1});
      Object.assign(token, {tag: name, nesting: -1});
      openTokens[name] = null;
    }
  }
}

/** A run cannot hold a link's title, nor a link without a URL or text. */
function isUnsupportedLink(token, index, tokens) {
  return (
    token.type === 'link_open' &&
    (token.attrs.length > 1 ||
      token.attrGet('href') === '' ||
      tokens[index + 1].type === 'link_close')
  );
}

export function hasInlineMarkup(content) {
  return MARKUP_PATTERN.test(content);
}

/** Parses `content`, the Markdown of one line after its prefix, into runs. */
export function parseRuns(content) {
  if (!hasInlineMarkup(content)) {
    return [createRun(content)];
  }
  parser ??= createParser();
  const tokens = [];
  parser.inline.parse(content, parser, {}, tokens);
  if (tokens.some(isUnsupportedLink)) {
    return [createRun(content)];
  }
  pairStyleTags(tokens);

  const runs = [];
  const depths = {strong: 0, em: 0};
  let url = null;
  for (const token of tokens) {
    if (token.nesting === 0) {
      const style = {isBold: depths.strong > 0, isItalic: depths.em > 0, url};
      runs.push(createRun(token.content, style));
    } else if (token.tag === 'a') {
      url = token.attrGet('href');
    } else {
      depths[token.tag] += token.nesting;
    }
  }
  return runs;
}
