import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {TEXT_MARGIN} from '../../theme/metrics';
import {TEXT_STYLES} from '../../theme/typography';
import {Touchable} from '../controls/touchable';
import {ReadBlock} from './read_block';
import {RichTextInput} from './rich_text_input';
import {TokenRow} from './token_row';

const EAGER_SECTION_COUNT = 3;
const ESTIMATED_ROW_LENGTH = 48;
const ESTIMATED_CHIP_HEIGHTS = {audio: 76, tab: 128};

function estimateHeight({input, token}) {
  const rowCount = input.content.lines.reduce(
    (count, {text}) =>
      count + 1 + Math.floor(text.length / ESTIMATED_ROW_LENGTH),
    0,
  );
  return (
    rowCount * TEXT_STYLES.body.lineHeight +
    (token ? ESTIMATED_CHIP_HEIGHTS[token.type] : 0)
  );
}

/** The text of a section. An empty block is a gap that opens when pressed. */
const SectionText = observer(function SectionText({editor, section, index}) {
  const {input, isOnlySection, hasBreakAbove, hasBreakBelow} = section;
  const textStyle = [
    styles.text,
    hasBreakAbove && styles.textBelowBreak,
    hasBreakBelow && styles.textAboveBreak,
  ];
  if (editor.isReadMode) {
    return (
      <View style={input.content.hasText ? textStyle : styles.gap}>
        <ReadBlock editor={editor} index={index} />
      </View>
    );
  }
  if (
    !isOnlySection &&
    !input.content.hasText &&
    editor.caret.input !== input
  ) {
    return (
      <Touchable
        label="Add text here"
        onPress={() => editor.text.focusBlockEnd(input)}
        style={styles.gap}
      />
    );
  }
  return (
    <View style={textStyle}>
      <RichTextInput
        input={input}
        placeholder={isOnlySection ? 'Start writing' : ''}
      />
    </View>
  );
});

/**
 * One block and the chip below it. Inputs and chips are slow to mount, so a
 * distant section is an empty view of about its height until it scrolls near.
 */
export const NoteSection = observer(function NoteSection({
  editor,
  section,
  index,
  sectionMounter,
  onRemoveToken,
}) {
  const {input, token, tokenKey} = section;
  // The part above a block break is taller than the screen.
  const isEager = index < EAGER_SECTION_COUNT && !section.hasBreakAbove;
  // The section stays mounted when new tokens above it raise its index.
  useEffect(() => {
    if (isEager) {
      input.requestView();
    }
  }, [input, isEager]);

  if (!isEager && !input.isRequested) {
    return (
      <View
        testID="distant-section"
        onLayout={({nativeEvent}) =>
          sectionMounter.setLayout(input, nativeEvent.layout)
        }
        style={{height: estimateHeight(section)}}
      />
    );
  }
  return (
    <View>
      <SectionText editor={editor} section={section} index={index} />
      {token && (
        <TokenRow
          key={tokenKey}
          editor={editor}
          section={section}
          index={index}
          onRemove={onRemoveToken}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  gap: {height: 12},
  text: {paddingVertical: 8, paddingHorizontal: TEXT_MARGIN},
  textBelowBreak: {paddingTop: 0},
  textAboveBreak: {paddingBottom: 0},
});
