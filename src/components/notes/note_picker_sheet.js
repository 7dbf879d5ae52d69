import Plus from 'lucide-react-native/icons/plus';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {FlatList} from 'react-native-actions-sheet';
import {extractTerms} from '../../formats/search/folding';
import {TEXT_MARGIN} from '../../theme/metrics';
import {formatEditedAt} from '../../utils/dates';
import {AppText} from '../controls/app_text';
import {SearchField} from '../controls/search_field';
import {ListRow} from '../layout/list_row';
import {useServices} from '../services_context';
import {ROW_INSET} from '../sheets/list_sheet';
import {SheetHeader} from '../sheets/sheet_header';

/** Closes with {note}, where `note` is null if the user asks for a new one. */
export const NotePickerSheet = observer(function NotePickerSheet({onClose}) {
  const {noteStore, searchStore} = useServices();
  const [query, setQuery] = useState('');
  const terms = extractTerms(query);

  const renderRow = ({item: note}) => (
    <ListRow
      title={note.title}
      subtitle={formatEditedAt(note.modifiedAt)}
      onPress={() => onClose({note})}
    />
  );

  return (
    <>
      <SheetHeader title="Add to a note" onCancel={onClose} />
      <SearchField label="Search notes" value={query} onChangeText={setQuery} />
      <FlatList
        data={searchStore.filterNotes(noteStore.notes, terms)}
        keyExtractor={note => note.key}
        renderItem={renderRow}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <ListRow
            title="New note"
            icon={Plus}
            isFirst
            onPress={() => onClose({note: null})}
          />
        }
        ListEmptyComponent={
          terms.length > 0 ? (
            <AppText color="textSecondary" style={styles.message}>
              No results. Try fewer words.
            </AppText>
          ) : null
        }
        style={styles.list}
      />
    </>
  );
});

const styles = StyleSheet.create({
  // A fixed height keeps the search field still while the results change.
  list: {height: 360, flexGrow: 0, flexShrink: 1, margin: ROW_INSET},
  message: {padding: TEXT_MARGIN, textAlign: 'center'},
});
