import {useRef} from 'react';
import {EnrichedTextInput} from 'react-native-enriched-html';
import {escapeHrefs} from '../../src/formats/html/html_reader';
import {formatInputHtml} from '../../src/formats/html/html_writer';
import {createPlainLine} from '../../src/formats/markdown/line';
import {LINE_BREAK_PATTERN} from '../../src/utils/line_endings';

/** iOS keeps a U+200B in each empty styled line, and its offsets count it. */
function toIosOffset(container, offset) {
  let lineStart = 0;
  let hiddenCount = 0;
  for (const line of container.querySelectorAll('p, h1, h2')) {
    if (lineStart > offset) {
      break;
    }
    if (line.textContent === '' && line.closest('li, blockquote, h1, h2')) {
      hiddenCount += 1;
    }
    lineStart += line.textContent.length + 1;
  }
  return offset + hiddenCount;
}

/** A phone pastes plain text as it is, and the web build drops its blank lines. */
function pastePlainText(event) {
  const {clipboardData, target} = event;
  const text = clipboardData.getData('text/plain');
  if (clipboardData.types.includes('text/html') || text.trim() === '') {
    return;
  }
  event.preventDefault();
  event.stopPropagation();
  const lines = text.split(LINE_BREAK_PATTERN).map(createPlainLine);
  const htmlData = new window.DataTransfer();
  htmlData.setData('text/html', formatInputHtml(lines));
  target.dispatchEvent(
    new window.ClipboardEvent('paste', {
      clipboardData: htmlData,
      bubbles: true,
      cancelable: true,
    }),
  );
}

/** The library's web build, with an iPhone's offsets, hrefs, paste and highlight. */
export function BrowserEnrichedTextInput({
  ref,
  defaultValue,
  onChangeSelection,
  selectionColor,
  ...inputProps
}) {
  const containerRef = useRef(null);

  function attachHandle(handle) {
    ref.current = handle && {
      ...handle,
      setValue: html => handle.setValue(escapeHrefs(html)),
    };
  }

  function reportSelection({nativeEvent}) {
    onChangeSelection({
      nativeEvent: {
        ...nativeEvent,
        start: toIosOffset(containerRef.current, nativeEvent.start),
        end: toIosOffset(containerRef.current, nativeEvent.end),
      },
    });
  }

  // A mouse sends no touch, and a checkbox reports its change before the focus.
  return (
    <div
      ref={containerRef}
      onMouseDown={inputProps.onFocus}
      onPasteCapture={pastePlainText}>
      <EnrichedTextInput
        {...inputProps}
        ref={attachHandle}
        defaultValue={escapeHrefs(defaultValue)}
        selectionColor={`${selectionColor}44`}
        onChangeSelection={reportSelection}
      />
    </div>
  );
}
