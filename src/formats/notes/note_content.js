import {AppError} from '../../utils/errors';
import {createId} from '../../utils/ids';
import {findDistinctTokens, getTokenIds} from '../tokens';
import {joinNoteText, parseNoteText, setHeaderFields} from './front_matter';

export const MAX_NOTE_BYTES = 2 * 1024 * 1024;

export class NoteSizeError extends AppError {
  constructor(size) {
    super(
      `note size must be at most ${MAX_NOTE_BYTES} bytes, received ${size}`,
      'This note is over the 2 MB limit.',
    );
  }
}

export function assertNoteSize(size) {
  if (size > MAX_NOTE_BYTES) {
    throw new NoteSizeError(size);
  }
}

/** Returns parseNoteText's result with `tokens`, `recordingIds` and `tabIds`. */
export function parseNoteContent(text) {
  // NUL cannot be displayed. A file that has it is never written back.
  const {header, body, fields} = parseNoteText(text.replace(/\0/g, ''));
  const tokens = findDistinctTokens(body);
  return {
    header,
    body,
    fields,
    tokens,
    recordingIds: getTokenIds(tokens, 'audio'),
    tabIds: getTokenIds(tokens, 'tab'),
  };
}

/** Removes what a file could not give back: NUL, and unpaired surrogates. */
export function toStorableText(text) {
  return text.replace(/\0/g, '').replace(/\p{Cs}/gu, '\uFFFD');
}

/** Returns the text of a note that has a new id and creation time. */
export function formatNewNote({header = '', body}, title) {
  const fields = {id: createId(), title, createdAt: new Date()};
  return joinNoteText({header: setHeaderFields({header, body}, fields), body});
}

/** Returns the header of `content` with `title`, and any fields that it lacks. */
export function retitleHeader(content, {title, createdAt}) {
  return setHeaderFields(content, {
    ...(!content.fields.id && {id: createId()}),
    title,
    ...(!content.fields.createdAt && {
      createdAt: new Date(createdAt),
    }),
  });
}
