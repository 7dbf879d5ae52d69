import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {TEXT_MARGIN} from '../../theme/metrics';
import {formatCount} from '../../utils/plural';
import {AppText} from '../controls/app_text';
import {SearchField} from '../controls/search_field';
import {useServices} from '../services_context';

/** Returns the result count, and why more results may exist. */
function describeResults({noteListStore, searchStore}) {
  const count = noteListStore.visibleNotes.length;
  if (!searchStore.isComplete) {
    return count > 0 ? `${count} found so far. Still searching…` : '';
  }
  const {undownloadedCount} = noteListStore;
  return [
    count > 0 && `${formatCount(count, 'note')} found.`,
    undownloadedCount > 0 &&
      `${formatCount(undownloadedCount, 'note')} in iCloud searched by title only.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export const NoteSearch = observer(function NoteSearch() {
  const services = useServices();
  const {query, isSearching, setQuery} = services.noteListStore;
  const description = isSearching ? describeResults(services) : '';
  return (
    <View style={styles.search}>
      <SearchField label="Search notes" value={query} onChangeText={setQuery} />
      {description !== '' && (
        <AppText
          variant="caption"
          color="textSecondary"
          aria-live="polite"
          style={styles.description}>
          {description}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  search: {paddingBottom: 6},
  description: {marginHorizontal: TEXT_MARGIN, marginTop: 8},
});
