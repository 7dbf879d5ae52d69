import {observer} from 'mobx-react';
import {useEffect, useMemo, useRef, useState} from 'react';
import {View} from 'react-native';
import {createStyleHook, useColors} from '../../theme/theme_context';
import {TEXT_STYLES} from '../../theme/typography';
import {useServices} from '../services_context';
import {BULLET, CHECKBOX, QUOTE} from './line_metrics';

// The library's defaults would turn typed text into links, lists and mentions.
const LITERAL_TEXT_PROPS = {
  linkRegex: null,
  textShortcuts: [],
  mentionIndicators: [],
};

function createHtmlStyle(colors) {
  return {
    h1: {fontSize: TEXT_STYLES.heading1.fontSize, bold: true},
    h2: {fontSize: TEXT_STYLES.heading2.fontSize, bold: true},
    a: {color: colors.accent, textDecorationLine: 'underline'},
    blockquote: {
      color: colors.textSecondary,
      borderColor: colors.inactive,
      borderWidth: QUOTE.borderWidth,
      gapWidth: QUOTE.gap,
    },
    ul: {
      bulletColor: colors.textSecondary,
      bulletSize: BULLET.size,
      marginLeft: BULLET.margin,
      gapWidth: BULLET.gap,
    },
    ulCheckbox: {
      boxColor: colors.accent,
      boxSize: CHECKBOX.size,
      marginLeft: 0,
      gapWidth: CHECKBOX.gap,
    },
  };
}

/** iOS tints its caret with this color; Android paints it behind the selection. */
function getSelectionColor(colors, platform) {
  return platform === 'ios' ? colors.accent : `${colors.accent}55`;
}

function createEventProps(input) {
  return {
    onFocus: () => input.handleFocus(),
    onBlur: () => input.handleBlur(),
    onChangeText: ({nativeEvent}) => input.handleText(nativeEvent.value),
    onChangeHtml: ({nativeEvent}) =>
      input.content.handleHtml(nativeEvent.value),
    onChangeSelection: ({nativeEvent}) => input.handleSelection(nativeEvent),
    onChangeState: ({nativeEvent}) => input.handleState(nativeEvent),
    onKeyPress: ({nativeEvent}) => input.handleKey(nativeEvent.key),
  };
}

/** The EnrichedTextInput of `input`, a BlockInput. */
export const RichTextInput = observer(function RichTextInput({
  input,
  placeholder,
}) {
  const {EnrichedTextInput, platform} = useServices();
  const colors = useColors();
  const styles = useStyles();
  const viewRef = useRef(null);
  // A change of either prop would reset the input.
  const [initialValue] = useState(() => input.content.getInitialValue());
  const [initialPlaceholder] = useState(placeholder);
  const htmlStyle = useMemo(() => createHtmlStyle(colors), [colors]);
  const {onChangeHtml, ...eventProps} = useMemo(
    () => createEventProps(input),
    [input],
  );

  useEffect(() => {
    // The input takes commands only after it has applied its defaultValue.
    const timer = setTimeout(() => input.attachView(viewRef, initialValue), 0);
    return () => {
      clearTimeout(timer);
      input.detachView();
    };
  }, [input, initialValue]);

  return (
    <View
      role="group"
      aria-label="Note text"
      onTouchStart={() => input.handleTouchStart()}
      onTouchEnd={() => input.handleTouchEnd()}>
      <EnrichedTextInput
        ref={viewRef}
        defaultValue={initialValue.html}
        placeholder={initialPlaceholder}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        selectionColor={getSelectionColor(colors, platform)}
        scrollEnabled={false}
        htmlStyle={htmlStyle}
        style={styles.input}
        onChangeHtml={input.content.isLong ? undefined : onChangeHtml}
        {...LITERAL_TEXT_PROPS}
        {...eventProps}
      />
    </View>
  );
});

const useStyles = createStyleHook(colors => ({
  input: {
    ...TEXT_STYLES.body,
    minHeight: TEXT_STYLES.body.lineHeight,
    color: colors.text,
  },
}));
