import {observer} from 'mobx-react';
import {useEffect, useRef} from 'react';
import {View} from 'react-native';
import {Touchable} from '../controls/touchable';
import {BLOCK_GAP, blockStyles} from './block_styles';
import {RichTextInput} from './rich_text_input';
import {StaticLine} from './static_line';

const EAGER_BLOCK_COUNT = 3;

/**
 * One editable block. Inputs are slow to mount, so an empty block is a gap that
 * opens when pressed, and a distant one is static text until it scrolls near.
 */
export const TextBlock = observer(function TextBlock({
  editor,
  input,
  index,
  isOnlyBlock,
  scrollWindow,
}) {
  const {caret} = editor;
  const layoutRef = useRef(null);

  useEffect(() => {
    if (index < EAGER_BLOCK_COUNT) {
      input.requestView();
    }
  }, [index, input]);

  useEffect(
    () =>
      scrollWindow.subscribe(() => {
        if (scrollWindow.isNear(layoutRef.current)) {
          input.requestView();
        }
      }),
    [input, scrollWindow],
  );

  function handleLayout({nativeEvent}) {
    layoutRef.current = nativeEvent.layout;
    if (scrollWindow.isNear(nativeEvent.layout)) {
      input.requestView();
    }
  }

  const focusEnd = () => caret.moveTo(input, input.content.text.length);

  function renderContent() {
    if (!isOnlyBlock && !input.content.hasText && caret.input !== input) {
      return (
        <Touchable
          label="Add text here"
          hitSlop={BLOCK_GAP / 2}
          onPress={focusEnd}
          style={blockStyles.gap}
        />
      );
    }
    return (
      <View style={blockStyles.text}>
        {input.isRequested || index < EAGER_BLOCK_COUNT ? (
          <RichTextInput
            input={input}
            placeholder={isOnlyBlock ? 'Start writing' : ''}
          />
        ) : (
          <Touchable accessibilityHint="Edits this text" onPress={focusEnd}>
            {input.content.lines.map((line, lineIndex) => (
              <StaticLine key={lineIndex} line={line} />
            ))}
          </Touchable>
        )}
      </View>
    );
  }

  return <View onLayout={handleLayout}>{renderContent()}</View>;
});
