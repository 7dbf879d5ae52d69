import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileX from 'lucide-react-native/icons/file-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {observer} from 'mobx-react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {TEXT_MARGIN} from '../../theme/metrics';
import {useColors} from '../../theme/theme_context';
import {getUserMessage} from '../../utils/errors';
import {AppText} from '../controls/app_text';
import {Button} from '../controls/button';
import {EmptyState} from '../layout/empty_state';

/** Stands in for a note that is opening, or that failed to open with `error`. */
export const UnopenedNote = observer(function UnopenedNote({
  note,
  error,
  onRetry,
}) {
  const colors = useColors();
  if (!note) {
    return (
      <EmptyState
        icon={FileX}
        title="This note is gone"
        message="It was moved or deleted outside Riffleaf."
      />
    );
  }
  if (error) {
    return (
      <EmptyState
        icon={note.isDownloaded ? TriangleAlert : CloudOff}
        title={
          note.isDownloaded ? 'Can’t open this note' : 'Not downloaded yet'
        }
        message={getUserMessage(error, 'The file couldn’t be read.')}>
        <Button
          label="Try again"
          variant="primary"
          onPress={onRetry}
          style={styles.retry}
        />
      </EmptyState>
    );
  }
  return (
    <View style={styles.opening}>
      <AppText variant="noteTitle" color="textSecondary">
        {note.title}
      </AppText>
      <View style={styles.progress}>
        <ActivityIndicator aria-label="Opening" color={colors.textSecondary} />
        {!note.isDownloaded && (
          <AppText color="textSecondary">Downloading from iCloud…</AppText>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  opening: {flex: 1, paddingHorizontal: TEXT_MARGIN},
  progress: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: 12},
  retry: {marginTop: 8},
});
