import {action, makeObservable, observable} from 'mobx';
import {applyPlainText} from '../../formats/editing/plain_text_edits';
import {parseInputHtml} from '../../formats/html/html_reader';
import {formatInputHtml} from '../../formats/html/html_writer';
import {
  areLinesEqual,
  isBlankLine,
  joinLineTexts,
  trimTrailingBlankLines,
} from '../../formats/markdown/line';

// iOS takes about 8 ms per 1,000 characters to build the HTML of each keystroke.
const MAX_SHORT_LENGTH = 1500;

/**
 * Keeps `lines` equal to the content of one uncontrolled EnrichedTextInput. A
 * short block reports its HTML on each change. A long one reports plain text,
 * and is asked for HTML only when its styles may have changed.
 */
export class InputContent {
  lines = [];
  text = '';
  hasText = false;
  isLong = false;
  viewRef = null;
  // A mounting input reports empty or unstyled content, so its reports count
  // only after the user has touched it.
  isTouched = false;
  isLoading = false;
  loadCount = 0;
  unreadText = null;
  mayHaveNewStyles = false;
  pendingResolvers = [];

  constructor({lines, uiThread, onChange, onUnsupportedMarkup}) {
    this.uiThread = uiThread;
    this.onChange = onChange;
    this.onUnsupportedMarkup = onUnsupportedMarkup;
    this.load(lines);
    makeObservable(this, {
      hasText: observable,
      isLong: observable,
      setLines: action,
    });
  }

  get view() {
    return this.viewRef?.current ?? null;
  }

  get isListening() {
    return this.isTouched && !this.isLoading;
  }

  /** The blank lines that the input shows below its last text. */
  get typedBlankLineCount() {
    const textLength = joinLineTexts(trimTrailingBlankLines(this.lines)).length;
    return this.text.slice(textLength).split('\n').length - 1;
  }

  setLines(lines) {
    this.lines = lines;
    this.hasText = !lines.every(isBlankLine);
    this.isLong = joinLineTexts(lines).length > MAX_SHORT_LENGTH;
  }

  /** Returns what an input mounts with, to be passed to attachView. */
  getInitialValue() {
    return {html: formatInputHtml(this.lines), loadCount: this.loadCount};
  }

  attachView(viewRef, initialValue) {
    this.viewRef = viewRef;
    if (initialValue.loadCount !== this.loadCount) {
      this.load(this.lines);
    }
  }

  detachView() {
    this.readUnreadText();
    // The next view mounts without the blank lines typed at the end of this one.
    this.text = joinLineTexts(trimTrailingBlankLines(this.lines));
    this.viewRef = null;
    this.isTouched = false;
    this.isLoading = false;
  }

  /** Replaces the content of the input, and resolves when it has taken it. */
  async load(lines) {
    this.setLines(trimTrailingBlankLines(lines));
    this.text = joinLineTexts(this.lines);
    this.unreadText = null;
    this.loadCount += 1;
    if (this.view) {
      // iOS first reports the new text without its styles.
      this.isLoading = true;
      this.view.setValue(formatInputHtml(this.lines));
      await this.requestHtml();
    }
  }

  handleHtml(html) {
    if (!this.isListening) {
      return;
    }
    const {lines, hasUnsupportedMarkup} = parseInputHtml(html);
    this.unreadText = null;
    this.acceptLines(lines);
    if (hasUnsupportedMarkup) {
      this.onUnsupportedMarkup();
    }
  }

  handleText(text) {
    if (this.isListening && this.isLong) {
      // More than one character at once can be a styled paste.
      this.mayHaveNewStyles ||= text.length > this.text.length + 1;
      this.unreadText = text;
    }
    if (this.isTouched) {
      this.text = text;
    }
  }

  /** Brings `lines` up to date with everything typed so far. */
  async read() {
    if (!this.isTouched) {
      return;
    }
    const isExact = this.isLong && this.estimateLines()?.isExact !== false;
    if (!isExact || this.mayHaveNewStyles) {
      await this.requestHtml();
    }
    this.readUnreadText();
  }

  estimateLines() {
    return this.unreadText === null
      ? null
      : applyPlainText(this.lines, this.unreadText);
  }

  readUnreadText() {
    const estimate = this.estimateLines();
    if (estimate) {
      this.unreadText = null;
      this.mayHaveNewStyles ||= !estimate.isExact;
      this.acceptLines(estimate.lines);
    }
  }

  async requestHtml() {
    const {view, loadCount} = this;
    const html =
      view && (await this.uiThread.request(() => this.getHtml(view)));
    if (loadCount !== this.loadCount) {
      return;
    }
    this.isLoading = false;
    if (html !== null) {
      this.mayHaveNewStyles = false;
      this.handleHtml(html);
    }
  }

  /**
   * Android coalesces the answers of one frame into the last, so an answer also
   * settles the requests before it.
   */
  getHtml(view) {
    const resolvers = this.pendingResolvers;
    return new Promise((resolve, reject) => {
      resolvers.push(resolve);
      view.getHTML().then(html => {
        resolvers
          .splice(0, resolvers.indexOf(resolve) + 1)
          .forEach(resolveRequest => resolveRequest(html));
      }, reject);
    });
  }

  acceptLines(lines) {
    const hasChanged = !areLinesEqual(this.lines, lines);
    this.setLines(lines);
    if (hasChanged) {
      this.onChange();
    }
  }
}
