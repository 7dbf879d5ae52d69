import {reaction} from 'mobx';
import {observer} from 'mobx-react';
import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {TEXT_MARGIN} from '../../theme/metrics';
import {useServices} from '../services_context';
import {SheetHeader} from '../sheets/sheet_header';
import {useShowSheet} from '../sheets/sheet_host';
import {MoveProgress} from './move_progress';

const MoveSheet = observer(function MoveSheet({onClose}) {
  const {progress, isAccessPaused} = useServices().locationStore;
  // The last progress stays visible while the sheet closes.
  const progressRef = useRef(null);
  progressRef.current = progress ?? progressRef.current;

  useEffect(() => {
    if (!isAccessPaused) {
      onClose();
    }
  }, [isAccessPaused, onClose]);

  return (
    <>
      <SheetHeader
        title="Moving your files"
        subtitle="If the move is interrupted, no file is lost."
      />
      <View style={styles.progress}>
        {progressRef.current && <MoveProgress progress={progressRef.current} />}
      </View>
    </>
  );
});

/**
 * Closes the keyboard and covers the app while a move between locations pauses
 * file access, because an edit made then could not be saved.
 */
export function MovePresenter() {
  const {locationStore} = useServices();
  const showSheet = useShowSheet();

  useEffect(
    () =>
      reaction(
        () => locationStore.isAccessPaused,
        isPaused =>
          isPaused && showSheet(MoveSheet, {}, {isDismissible: false}),
        {fireImmediately: true},
      ),
    [locationStore, showSheet],
  );

  return null;
}

const styles = StyleSheet.create({
  progress: {paddingHorizontal: TEXT_MARGIN, paddingVertical: 12},
});
