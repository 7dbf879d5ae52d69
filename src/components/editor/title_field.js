import {observer} from 'mobx-react';
import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {MAX_TITLE_LENGTH} from '../../formats/notes/note_names';
import {TEXT_MARGIN} from '../../theme/metrics';
import {formatEditedAt} from '../../utils/dates';
import {AppText} from '../controls/app_text';
import {AppTextInput} from '../controls/app_text_input';

const TitleInput = observer(function TitleInput({editor, shouldFocus}) {
  const {noteDocument} = editor;

  function changeTitle(text) {
    const characters = Array.from(text.replace(/[\r\n]+/g, ' '));
    noteDocument.setTitle(characters.slice(0, MAX_TITLE_LENGTH).join(''));
  }

  // A hardware keyboard reports Return as a key, a soft one as a submit.
  function handleKeyPress(event) {
    if (event.nativeEvent.key === 'Enter') {
      event.preventDefault();
      editor.text.focusStart();
    }
  }

  return (
    <View>
      {/* The field takes its height from this invisible copy of its text. */}
      <AppText
        variant="noteTitle"
        aria-hidden
        style={[styles.title, styles.sizer]}>
        {`${noteDocument.title}\u200b`}
      </AppText>
      <AppTextInput
        label="Title"
        placeholder="Title"
        variant="noteTitle"
        multiline
        scrollEnabled={false}
        autoFocus={shouldFocus}
        returnKeyType="next"
        submitBehavior="submit"
        value={noteDocument.title}
        onChangeText={changeTitle}
        onKeyPress={handleKeyPress}
        onSubmitEditing={() => editor.text.focusStart()}
        onFocus={() => editor.caret.handleFocus(null)}
        onBlur={() => noteDocument.commitTitle()}
        style={[styles.input, styles.title]}
      />
    </View>
  );
});

/** The note's title, which wraps, and the time of its last edit. */
export const TitleField = observer(function TitleField({editor, shouldFocus}) {
  const {note} = editor.noteDocument;
  // The input mounts again after read mode, and must not take the focus then.
  const hasMountedRef = useRef(false);
  useEffect(() => {
    hasMountedRef.current = true;
  }, []);
  return (
    <View style={styles.field}>
      {editor.isReadMode ? (
        <AppText variant="noteTitle" role="heading" style={styles.title}>
          {note.title}
        </AppText>
      ) : (
        <TitleInput
          editor={editor}
          shouldFocus={shouldFocus && !hasMountedRef.current}
        />
      )}
      <AppText variant="caption" color="textSecondary">
        {formatEditedAt(note.modifiedAt)}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  field: {paddingHorizontal: TEXT_MARGIN},
  // One line with this padding is a 44 pt target.
  title: {paddingTop: 6, paddingBottom: 4},
  sizer: {opacity: 0},
  input: {
    ...StyleSheet.absoluteFill,
    padding: 0,
    overflow: 'hidden',
    textAlignVertical: 'top',
  },
});
