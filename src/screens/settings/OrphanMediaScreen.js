import {FlashList} from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileQuestion from 'lucide-react-native/icons/file-question-mark';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../components/controls/app_text';
import {EmptyState} from '../../components/layout/empty_state';
import {LoadingState} from '../../components/layout/loading_state';
import {
  NavigationBackButton,
  NavigationBar,
} from '../../components/layout/navigation_bar';
import {Screen} from '../../components/layout/screen';
import {ScanErrorState} from '../../components/notes/scan_error_state';
import {
  ChipViewportProvider,
  useChipViewport,
} from '../../components/playback/chip_viewport';
import {PlayerBar} from '../../components/playback/player_bar';
import {useServices} from '../../components/services_context';
import {OrphanMediaRow} from '../../components/settings/orphan_media_row';
import {formatTokenMarker} from '../../formats/tokens';
import {TEXT_MARGIN} from '../../theme/metrics';

// The key stops the list from recycling one chip's state for another file.
function renderRow({item: token}) {
  return <OrphanMediaRow key={token.id} token={token} />;
}

function OrphanMediaList({tokens}) {
  const viewport = useChipViewport();
  return (
    <ChipViewportProvider value={viewport}>
      <View ref={viewport.viewportRef} collapsable={false} style={styles.fill}>
        <FlashList
          data={tokens}
          keyExtractor={formatTokenMarker}
          renderItem={renderRow}
          onScroll={viewport.onScroll}
          ListHeaderComponent={
            <AppText
              variant="secondary"
              color="textSecondary"
              style={styles.text}>
              These aren’t in any note. They stay here until you add them to one
              or delete them.
            </AppText>
          }
        />
      </View>
    </ChipViewportProvider>
  );
}

const OrphanMediaContent = observer(function OrphanMediaContent() {
  const {noteStore, mediaStore} = useServices();
  const {orphanTokens} = mediaStore;
  if (noteStore.status === 'error') {
    return <ScanErrorState />;
  }
  if (!noteStore.isIndexComplete) {
    return <LoadingState message="Checking your notes…" />;
  }
  if (orphanTokens === null) {
    return (
      <EmptyState
        icon={FileQuestion}
        title="Can’t tell yet"
        message={
          mediaStore.isMoveUnfinished
            ? 'Some notes haven’t finished moving, and any recording or tab might be in one of them.'
            : 'Some notes aren’t downloaded or couldn’t be read, and any recording or tab might be in one of them. Open those notes, then come back.'
        }
      />
    );
  }
  if (orphanTokens.length === 0) {
    return (
      <EmptyState
        icon={CircleCheck}
        title="Nothing unused"
        message="When you take a recording or tab out of a note and keep its file, you’ll find it here."
      />
    );
  }
  return <OrphanMediaList tokens={orphanTokens} />;
});

export function OrphanMediaScreen({navigation}) {
  const insets = useSafeAreaInsets();
  const header = (
    <>
      <NavigationBar
        leading={
          <NavigationBackButton
            title="Settings"
            onPress={() => navigation.goBack()}
          />
        }
      />
      <AppText
        variant="sheetTitle"
        role="heading"
        isCompact
        style={styles.title}>
        Unused recordings and tabs
      </AppText>
    </>
  );
  return (
    <Screen header={header}>
      <View style={[styles.fill, {paddingBottom: insets.bottom}]}>
        <OrphanMediaContent />
        <PlayerBar />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  title: {paddingHorizontal: TEXT_MARGIN, paddingVertical: 4},
  text: {paddingHorizontal: TEXT_MARGIN, paddingBottom: 16},
});
