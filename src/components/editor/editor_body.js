import {observer} from 'mobx-react';
import {useEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardEvents,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyleHook} from '../../theme/theme_context';
import {TEXT_STYLES} from '../../theme/typography';
import {ChipViewportProvider, useChipViewport} from '../playback/chip_viewport';
import {PlayerBar} from '../playback/player_bar';
import {FormatToolbar} from './format_toolbar';
import {NoteEnd} from './note_end';
import {NoteSections} from './note_sections';
import {SectionMounter} from './section_mounter';
import {TitleField} from './title_field';

const CARET_MARGIN = TEXT_STYLES.body.lineHeight;

function useKeyboardVisibility(caret) {
  useEffect(() => {
    const subscriptions = [
      KeyboardEvents.addListener('keyboardWillShow', () =>
        caret.handleKeyboardChange(true),
      ),
      KeyboardEvents.addListener('keyboardWillHide', () =>
        caret.handleKeyboardChange(false),
      ),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, [caret]);
}

/** Returns scroll view props that show a token appended below the screen. */
function useScrollToAppendedToken(editor) {
  const scrollViewRef = useRef(null);
  const isPendingRef = useRef(false);
  useEffect(
    () =>
      editor.appendEmitter.subscribe(() => {
        isPendingRef.current = true;
      }),
    [editor],
  );
  function onContentSizeChange() {
    if (isPendingRef.current) {
      isPendingRef.current = false;
      // An animation would mount every section that it passes.
      scrollViewRef.current.scrollToEnd({animated: false});
    }
  }
  return {ref: scrollViewRef, onContentSizeChange};
}

/** The scrolling note, and the bars that stay above the keyboard. */
export const EditorBody = observer(function EditorBody({
  editor,
  shouldFocusTitle,
}) {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const viewport = useChipViewport();
  const [sectionMounter] = useState(() => new SectionMounter());
  const [barsHeight, setBarsHeight] = useState(0);
  const {isReadMode} = editor;
  const appendScrollProps = useScrollToAppendedToken(editor);
  useKeyboardVisibility(editor.caret);

  function handleScroll({nativeEvent}) {
    sectionMounter.setViewport({top: nativeEvent.contentOffset.y});
    viewport.onScroll();
  }

  return (
    <ChipViewportProvider value={viewport}>
      <View
        ref={viewport.viewportRef}
        collapsable={false}
        onLayout={({nativeEvent}) =>
          sectionMounter.setViewport({height: nativeEvent.layout.height})
        }
        style={styles.viewport}>
        <KeyboardAwareScrollView
          {...appendScrollProps}
          bottomOffset={barsHeight + CARET_MARGIN}
          keyboardShouldPersistTaps="always"
          keyboardDismissMode="interactive"
          onScroll={handleScroll}
          contentContainerStyle={styles.content}>
          <TitleField editor={editor} shouldFocus={shouldFocusTitle} />
          <NoteSections editor={editor} sectionMounter={sectionMounter} />
          <NoteEnd editor={editor} />
        </KeyboardAwareScrollView>
      </View>
      <KeyboardStickyView offset={{opened: bottom}}>
        <View style={[!isReadMode && styles.bars, {paddingBottom: bottom}]}>
          <View
            onLayout={({nativeEvent}) =>
              setBarsHeight(nativeEvent.layout.height)
            }>
            <PlayerBar />
            {!isReadMode && <FormatToolbar editor={editor} />}
          </View>
        </View>
      </KeyboardStickyView>
    </ChipViewportProvider>
  );
});

const useStyles = createStyleHook(colors => ({
  viewport: {flex: 1},
  content: {flexGrow: 1},
  bars: {backgroundColor: colors.surface},
}));
