// A note's text is its header followed by its body. The header holds the byte
// order mark and the front matter block, each only if the file has it.
import {dump, FAILSAFE_SCHEMA, load} from 'js-yaml';
import {getLineEnding} from '../../utils/line_endings';

const BYTE_ORDER_MARK = '\uFEFF';
const FIELD_NAMES = ['id', 'title', 'createdAt'];

// Captures the opening delimiter line, the YAML and the closing delimiter line.
const BLOCK_PATTERN =
  /^(\uFEFF?---[ \t]*(?:\r\n?|\n))([^]*?[\r\n])((?:---|\.\.\.)[ \t]*(?:\r\n?|\n|$))/;

/** Returns null unless `yaml` is a mapping. Every scalar stays a string. */
function parseMapping(yaml) {
  try {
    // With `json`, a repeated key keeps its last value instead of throwing.
    const value = load(yaml, {schema: FAILSAFE_SCHEMA, json: true});
    return typeof value === 'object' && !Array.isArray(value) ? value : null;
  } catch {
    return null;
  }
}

function formatMapping(mapping, lineEnding) {
  return dump(mapping, {lineWidth: -1}).replace(/\n/g, lineEnding);
}

/** Returns {header, body, fields}. A field is a non-blank string or null. */
export function parseNoteText(text) {
  const block = BLOCK_PATTERN.exec(text);
  const mapping = block && parseMapping(block[2]);
  const byteOrderMark = text[0] === BYTE_ORDER_MARK ? BYTE_ORDER_MARK : '';
  const header = mapping ? block[0] : byteOrderMark;
  const fields = {};
  for (const name of FIELD_NAMES) {
    const value = mapping?.[name];
    fields[name] = (typeof value === 'string' && value.trim()) || null;
  }
  return {header, body: text.slice(header.length), fields};
}

export function joinNoteText({header, body}) {
  const isHeaderUnterminated = /[^\r\n\uFEFF]$/.test(header);
  const separator = isHeaderUnterminated && body ? getLineEnding(header) : '';
  return header + separator + body;
}

function setEntry(yaml, name, value, lineEnding) {
  const restOfLine = '.*(?:\\r\\n?|\\n)';
  // An entry is its key's line and the indented or list item lines after it.
  const entryPattern = new RegExp(
    `^["']?${name}["']?[ \\t]*:(?=\\s)${restOfLine}(?:(?:\\s*[ \\t]\\S|- )${restOfLine})*`,
    'gm',
  );
  const entry = formatMapping({[name]: value}, lineEnding);
  return entryPattern.test(yaml)
    ? yaml.replace(entryPattern, () => entry)
    : yaml + entry;
}

/** Returns `header` with `fields` set, and its other lines unchanged. */
export function setHeaderFields({header, body}, fields) {
  const lineEnding = getLineEnding(header + body);
  const block = BLOCK_PATTERN.exec(header);
  if (!block) {
    const delimiter = `---${lineEnding}`;
    return header + delimiter + formatMapping(fields, lineEnding) + delimiter;
  }

  const [, opening, yaml, closing] = block;
  const editedYaml = Object.entries(fields).reduce(
    (result, [name, value]) => setEntry(result, name, value, lineEnding),
    yaml,
  );
  // A flow or indented mapping has no lines of the form that setEntry edits.
  const expectedMapping = {...parseMapping(yaml), ...fields};
  const isEditValid =
    JSON.stringify(parseMapping(editedYaml)) ===
    JSON.stringify(expectedMapping);
  return (
    opening +
    (isEditValid ? editedYaml : formatMapping(expectedMapping, lineEnding)) +
    closing
  );
}
