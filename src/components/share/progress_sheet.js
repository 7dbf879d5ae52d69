import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {TEXT_MARGIN} from '../../theme/metrics';
import {useColors} from '../../theme/theme_context';
import {AppText} from '../controls/app_text';
import {Button} from '../controls/button';
import {ProgressBar} from '../controls/progress_bar';
import {SheetHeader} from '../sheets/sheet_header';

/** Shows a ProgressTask, and closes when it finishes. */
export const ProgressSheet = observer(function ProgressSheet({
  title,
  task,
  onClose,
}) {
  const colors = useColors();
  const {fraction, isFinished} = task;

  useEffect(() => {
    if (isFinished) {
      onClose();
    }
  }, [isFinished, onClose]);

  return (
    <>
      <SheetHeader title={title}>
        <Button
          label="Cancel"
          variant="quiet"
          isDisabled={!task.isCancelable || task.isCanceled}
          onPress={() => task.cancel()}
        />
      </SheetHeader>
      <View style={styles.status}>
        {fraction === null ? (
          <>
            <ActivityIndicator color={colors.accent} aria-label={title} />
            <AppText variant="secondary" color="textSecondary">
              One moment…
            </AppText>
          </>
        ) : (
          <>
            <View style={styles.bar}>
              <ProgressBar label={title} fraction={fraction} />
            </View>
            <AppText
              variant="secondary"
              color="textSecondary"
              isTabular
              style={styles.percentage}>
              {Math.round(fraction * 100)}%
            </AppText>
          </>
        )}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  status: {
    minHeight: 48,
    paddingHorizontal: TEXT_MARGIN,
    paddingBottom: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  bar: {flex: 1},
  percentage: {minWidth: 36, textAlign: 'right'},
});
