import {computed} from 'mobx';
import {observer} from 'mobx-react';
import {useMemo, useState} from 'react';
import {StyleSheet, View, VirtualizedList} from 'react-native';
import {CARD_MARGIN} from '../../theme/metrics';
import {Card} from '../layout/card';
import {getGridMetrics} from './grid_metrics';
import {GridRow} from './grid_row';
import {useGridScroll} from './use_grid_scroll';

const RowList = observer(function RowList({draft, player, width, height}) {
  const stringCount = computed(() => draft.fields.tuning.length).get();
  const rowCount = computed(() => draft.columns.rows.length).get();
  const metrics = useMemo(
    () => getGridMetrics({width, height, stringCount}),
    [width, height, stringCount],
  );
  return (
    <VirtualizedList
      {...useGridScroll({draft, player, metrics})}
      data={rowCount}
      getItemCount={count => count}
      getItem={(count, rowIndex) => rowIndex}
      extraData={metrics}
      keyExtractor={String}
      getItemLayout={(count, index) => ({
        index,
        length: metrics.rowHeight,
        offset: index * metrics.rowHeight,
      })}
      initialNumToRender={2}
      maxToRenderPerBatch={2}
      windowSize={2}
      keyboardDismissMode="on-drag"
      renderItem={({index}) => (
        <GridRow
          draft={draft}
          player={player}
          rowIndex={index}
          metrics={metrics}
        />
      )}
    />
  );
});

/** The editable tablature. Only the rows near the viewport are mounted. */
export function TabGrid({draft, player}) {
  const [size, setSize] = useState(null);

  function measureViewport({nativeEvent}) {
    const {width, height} = nativeEvent.layout;
    setSize({width, height});
  }

  return (
    <Card style={styles.card}>
      <View
        testID="tab-grid"
        style={styles.viewport}
        onLayout={measureViewport}>
        {size && <RowList draft={draft} player={player} {...size} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, marginHorizontal: CARD_MARGIN, marginBottom: 8},
  viewport: {flex: 1},
});
