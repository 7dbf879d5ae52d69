import {Parser} from 'htmlparser2';
import {createLine, normalizeText} from '../markdown/line';
import {createRun} from '../markdown/runs';
import {encodeUrlDelimiters, isWebUrl} from '../web_urls';

const HEADING_TYPES = {h1: 'heading1', h2: 'heading2'};
const LINE_TAG_PATTERN = /^(?:p|li|h[1-6])$/;
const PLAIN_LINE_PATTERN =
  /<(p|h1|h2|li|li checked)>([^<&]+)<\/(?:p|h1|h2|li)>\n?/;
const SUPPORTED_TAG_PATTERN = /^(?:html|p|br|h1|h2|ul|li|blockquote|b|i|a)$/;

/** An htmlparser2 handler that collects lines. */
class LineCollector {
  lines = [];
  hasUnsupportedMarkup = false;
  openLine = null;
  containerType = 'paragraph';
  itemNumber = null;
  boldDepth = 0;
  italicDepth = 0;
  url = null;

  onopentag(name, attributes) {
    if (!SUPPORTED_TAG_PATTERN.test(name) || attributes.style) {
      this.hasUnsupportedMarkup = true;
    }
    if (LINE_TAG_PATTERN.test(name)) {
      this.openLine ??= this.startLine(name, attributes);
    } else if (name === 'br') {
      this.breakLine();
    } else if (name === 'ul') {
      const isChecklist = attributes['data-type'] === 'checkbox';
      this.containerType = isChecklist ? 'checkbox' : 'bullet';
    } else if (name === 'blockquote') {
      this.containerType = 'quote';
    } else if (name === 'ol') {
      this.itemNumber = 0;
    } else if (name === 'a') {
      const url = encodeUrlDelimiters(attributes.href ?? '');
      this.url = isWebUrl(url) ? url : null;
      this.hasUnsupportedMarkup ||= this.url === null;
    } else {
      this.changeEmphasis(name, 1);
    }
  }

  onclosetag(name) {
    if (LINE_TAG_PATTERN.test(name)) {
      this.endLine();
    } else if (name === 'ul' || name === 'ol' || name === 'blockquote') {
      this.containerType = 'paragraph';
      this.itemNumber = null;
    } else if (name === 'a') {
      this.url = null;
    } else {
      this.changeEmphasis(name, -1);
    }
  }

  ontext(text) {
    // The native inputs put a line break between elements.
    if (!this.openLine && text.trim() === '') {
      return;
    }
    this.openLine ??= this.startLine('p', {});
    this.openLine.runs.push({
      text: normalizeText(text),
      isBold: this.boldDepth > 0,
      isItalic: this.italicDepth > 0,
      url: this.url,
    });
  }

  onend() {
    this.endLine();
  }

  addPlainLine(tag, text) {
    this.openLine ??=
      tag === 'li checked'
        ? this.startLine('li', {checked: ''})
        : this.startLine(tag, {});
    this.ontext(text);
    this.endLine();
  }

  changeEmphasis(name, step) {
    if (name === 'b') {
      this.boldDepth += step;
    } else if (name === 'i') {
      this.italicDepth += step;
    }
  }

  startLine(name, attributes) {
    const type = HEADING_TYPES[name] ?? this.containerType;
    const isChecked = type === 'checkbox' && 'checked' in attributes;
    const runs = [];
    if (name === 'li' && this.itemNumber !== null) {
      this.itemNumber += 1;
      runs.push(createRun(`${this.itemNumber}. `));
    }
    return {type, runs, isChecked};
  }

  /** A <br> is an empty line, or a line break inside a pasted paragraph. */
  breakLine() {
    const isInsideLine = this.openLine !== null;
    this.openLine ??= this.startLine('p', {});
    const {type} = this.openLine;
    this.endLine();
    if (isInsideLine) {
      this.openLine = {type, runs: [], isChecked: false};
    }
  }

  endLine() {
    if (this.openLine) {
      const {type, runs, isChecked} = this.openLine;
      this.lines.push(createLine(type, runs, isChecked));
      this.openLine = null;
    }
  }
}

/** The native inputs write an href raw, so "&reg_id=5" would decode to "®_id=5". */
export function escapeHrefs(html) {
  return html.replace(/<a href="[^"]*/g, tag =>
    tag.replace(/&(?!amp;)/g, '&amp;'),
  );
}

/**
 * Parses the HTML of an EnrichedTextInput. `hasUnsupportedMarkup` is true when
 * it has styles that `lines` do not hold, such as a pasted font or color.
 */
export function parseInputHtml(html) {
  const collector = new LineCollector();
  const parser = new Parser(collector);
  // Most lines have no inline tags or entities, and need no parser.
  const parts = escapeHrefs(html).split(PLAIN_LINE_PATTERN);
  parser.write(parts[0]);
  for (let index = 1; index < parts.length; index += 3) {
    collector.addPlainLine(parts[index], parts[index + 1]);
    if (parts[index + 2] !== '') {
      parser.write(parts[index + 2]);
    }
  }
  parser.end();
  const {lines, hasUnsupportedMarkup} = collector;
  return {lines, hasUnsupportedMarkup};
}
