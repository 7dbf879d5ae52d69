import AudioLines from 'lucide-react-native/icons/audio-lines';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Folder from 'lucide-react-native/icons/folder';
import Guitar from 'lucide-react-native/icons/guitar';
import {observer} from 'mobx-react';
import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {summarizeBody} from '../../formats/notes/note_summary';
import {formatRowDate} from '../../utils/dates';
import {formatCount} from '../../utils/plural';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';
import {Touchable} from '../controls/touchable';
import {Card} from '../layout/card';
import {useServices} from '../services_context';
import {HighlightedText} from './highlighted_text';

// These two are memoized because each search keystroke renders every card.
const MediaCount = memo(function MediaCount({icon, count}) {
  return (
    count > 0 && (
      <View style={styles.badge}>
        <Icon icon={icon} color="accent" size={15} />
        <AppText variant="caption" color="accent" isStrong isTabular isCompact>
          {count}
        </AppText>
      </View>
    )
  );
});

const DirectoryLabel = memo(function DirectoryLabel({text}) {
  return (
    <View style={styles.directory}>
      <Icon icon={Folder} color="textSecondary" size={13} />
      <AppText
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        style={styles.text}>
        {text}
      </AppText>
    </View>
  );
});

/** Returns the second line of a card: the search match, or the note's start. */
function usePreviewLine(note, terms) {
  const {noteStore, searchStore} = useServices();
  const {body} = note;
  const summary = useMemo(() => summarizeBody(body), [body]);
  if (!note.isIndexed && !note.isDownloaded) {
    return 'In iCloud. Tap to download.';
  }
  if (note.isOversized) {
    return 'Over the 2 MB limit';
  }
  if (!note.isIndexed) {
    return noteStore.isIndexComplete ? 'Couldn’t read this note' : 'Loading…';
  }
  return (
    (terms.length > 0 && searchStore.getExcerpt(note, terms)) ||
    summary ||
    searchStore.getMediaNames(note).join(', ') ||
    'No text yet'
  );
}

/** A note's title, first line, date and media counts, as one button. */
export const NoteCard = observer(function NoteCard({note, ...touchableProps}) {
  const {directoryPath, terms, today} = useServices().noteListStore;
  const previewLine = usePreviewLine(note, terms);
  const {modifiedAt} = note;
  const date = useMemo(
    () => formatRowDate(modifiedAt, today),
    [modifiedAt, today],
  );
  const recordingCount = note.recordingIds.length;
  const tabCount = note.tabIds.length;
  const subdirectoryLabel = note.directoryPath
    .slice(directoryPath.length)
    .split('/')
    .filter(Boolean)
    .join(' / ');
  const label = [
    note.title,
    previewLine,
    date,
    recordingCount > 0 && formatCount(recordingCount, 'recording'),
    tabCount > 0 && formatCount(tabCount, 'tab'),
    subdirectoryLabel && `in ${subdirectoryLabel}`,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Card>
      <Touchable label={label} style={styles.content} {...touchableProps}>
        <View style={styles.titleLine}>
          <HighlightedText
            variant="rowTitle"
            text={note.title}
            numberOfLines={2}
            terms={terms}
            style={styles.text}
          />
          <AppText variant="caption" color="textSecondary" isCompact>
            {date}
          </AppText>
        </View>
        <View style={styles.line}>
          <HighlightedText
            variant="secondary"
            color="textSecondary"
            text={previewLine}
            // In large type the match starts on the second line.
            numberOfLines={terms.length > 0 ? 2 : 1}
            terms={terms}
            style={styles.text}
          />
          <MediaCount icon={AudioLines} count={recordingCount} />
          <MediaCount icon={Guitar} count={tabCount} />
          {!note.isDownloaded && (
            <Icon icon={CloudDownload} color="accent" size={17} />
          )}
        </View>
        {subdirectoryLabel !== '' && (
          <DirectoryLabel text={subdirectoryLabel} />
        )}
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  content: {paddingHorizontal: 16, paddingVertical: 11},
  titleLine: {flexDirection: 'row', alignItems: 'baseline', gap: 10},
  line: {flexDirection: 'row', alignItems: 'center', gap: 10},
  text: {flex: 1},
  badge: {flexDirection: 'row', alignItems: 'center', gap: 3},
  directory: {marginTop: 2, flexDirection: 'row', alignItems: 'center', gap: 5},
});
