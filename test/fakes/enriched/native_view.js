import {formatNativeHtml, getText, parseNativeHtml} from './native_html';
import {TextStorage} from './text_storage';

const STATE_NAMES = [
  'bold',
  'italic',
  'h1',
  'h2',
  'checkboxList',
  'unorderedList',
  'blockQuote',
  'link',
];

function removeStyles(paragraph) {
  const characters = getText(paragraph)
    .split('')
    .map(unit => ({unit}));
  return {type: 'p', isChecked: false, characters};
}

/**
 * The native side of one input. The methods under "User actions" are a test's
 * controls. `host` is {platform, focusedView, emit(view, propName, event)}.
 */
export class NativeView {
  storage = new TextStorage();
  props = {};
  lastEvents = {};
  isMounted = false;
  renderCount = 0;
  htmlRequestCount = 0;

  constructor(host) {
    this.host = host;
  }

  get isFocused() {
    return this.host.focusedView === this;
  }

  get html() {
    return formatNativeHtml(this.storage.paragraphs, this.host.platform);
  }

  setValue(html) {
    const paragraphs = parseNativeHtml(html, this.host.platform);
    if (this.host.platform === 'ios') {
      this.change(() => this.storage.replaceAll(paragraphs.map(removeStyles)));
    }
    this.change(() => this.storage.replaceAll(paragraphs));
  }

  focus() {
    if (!this.isFocused) {
      this.host.focusedView?.blur();
      this.host.focusedView = this;
      this.host.emit(this, 'onFocus', {});
    }
  }

  blur() {
    if (this.isFocused) {
      this.host.focusedView = null;
      this.host.emit(this, 'onBlur', {});
    }
  }

  // User actions

  /** Taps at `start`, or selects from there to `end`. */
  select(start = Infinity, end = start) {
    this.host.emit(this, 'onTouchStart', {});
    this.focus();
    this.change(() => this.storage.select(start, end));
    this.host.emit(this, 'onTouchEnd', {});
  }

  type(text) {
    for (const character of text) {
      this.pressKey(character === '\n' ? 'Enter' : character, () =>
        this.storage.insertCharacter(character),
      );
    }
  }

  pressBackspace() {
    this.pressKey('Backspace', () => this.storage.deleteBackward());
  }

  paste(html) {
    const paragraphs = parseNativeHtml(`<html>${html}</html>`, 'ios');
    this.change(() => this.storage.replaceSelection(paragraphs));
  }

  /** Only iOS gives the input the focus. */
  tapCheckbox(paragraphIndex) {
    const paragraph = this.storage.paragraphs[paragraphIndex];
    this.host.emit(this, 'onTouchStart', {});
    if (this.host.platform === 'ios') {
      this.focus();
    }
    this.change(() => {
      paragraph.isChecked = !paragraph.isChecked;
    });
    this.host.emit(this, 'onTouchEnd', {});
  }

  // Events

  /** iOS reports a key before its edit; an Android batch edit, after it. */
  pressKey(key, applyEdit) {
    if (!this.isFocused) {
      throw new Error(`key "${key}" was sent to an input without the focus`);
    }
    const isIos = this.host.platform === 'ios';
    if (isIos) {
      this.host.emit(this, 'onKeyPress', {key});
    }
    this.change(applyEdit);
    if (!isIos) {
      this.host.emit(this, 'onKeyPress', {key});
    }
  }

  /** Runs `applyEdit`, then emits what changed in the platform's order. */
  change(applyEdit) {
    applyEdit();
    const {storage} = this;
    const isIos = this.host.platform === 'ios';
    const [start, end] = [storage.start, storage.end].map(offset =>
      isIos ? storage.toIosOffset(offset) : offset,
    );
    const activeStyles = storage.getActiveStyles();
    const selectionEvents = {
      onChangeSelection: {start, end},
      onChangeState: Object.fromEntries(
        STATE_NAMES.map(name => [
          name,
          {isActive: activeStyles.includes(name)},
        ]),
      ),
    };
    const textEvent = {onChangeText: {value: storage.text}};
    const htmlEvent = this.props.onChangeHtml && {
      onChangeHtml: {value: this.html},
    };
    const events = isIos
      ? {...selectionEvents, ...htmlEvent, ...textEvent}
      : {...textEvent, ...htmlEvent, ...selectionEvents};
    for (const [propName, event] of Object.entries(events)) {
      if (JSON.stringify(event) !== this.lastEvents[propName]) {
        this.lastEvents[propName] = JSON.stringify(event);
        this.host.emit(this, propName, event);
      }
    }
  }
}
