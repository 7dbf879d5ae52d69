import {useRef} from 'react';
import {EnrichedTextInput} from 'react-native-enriched-html';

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

/** The library's web build, with an iPhone's selection offsets and translucent highlight. */
export function BrowserEnrichedTextInput({
  onChangeSelection,
  selectionColor,
  ...inputProps
}) {
  const containerRef = useRef(null);

  function reportSelection({nativeEvent}) {
    onChangeSelection({
      nativeEvent: {
        ...nativeEvent,
        start: toIosOffset(containerRef.current, nativeEvent.start),
        end: toIosOffset(containerRef.current, nativeEvent.end),
      },
    });
  }

  return (
    <div ref={containerRef}>
      <EnrichedTextInput
        {...inputProps}
        selectionColor={`${selectionColor}44`}
        onChangeSelection={reportSelection}
      />
    </div>
  );
}
