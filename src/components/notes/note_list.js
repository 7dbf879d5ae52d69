import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react';
import {useCallback, useLayoutEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {useServices} from '../services_context';
import {NoteRow} from './note_row';

// With its default, a note that moves to the top would be above the viewport.
const SCROLL_ANCHORING = {disabled: true};

function getNoteKey(note) {
  return note.key;
}

export const NoteList = observer(function NoteList() {
  const {noteStore, noteListStore} = useServices();
  const {visibleNotes, directoryPath, query} = noteListStore;
  const listRef = useRef(null);
  const openRowRef = useRef(null);

  useLayoutEffect(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }, [directoryPath, query]);

  const indexViewableNotes = useCallback(
    ({viewableItems}) =>
      noteStore.indexNotes(viewableItems.map(({item}) => item)),
    [noteStore],
  );

  const renderRow = useCallback(
    ({item, index}) => (
      <NoteRow
        note={item}
        previousNote={visibleNotes[index - 1]}
        openRowRef={openRowRef}
      />
    ),
    [visibleNotes],
  );

  return (
    <FlashList
      ref={listRef}
      data={visibleNotes}
      keyExtractor={getNoteKey}
      renderItem={renderRow}
      onViewableItemsChanged={indexViewableNotes}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => openRowRef.current?.close()}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({content: {paddingBottom: 8}});
