import {useFocusEffect} from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import {observer} from 'mobx-react';
import {useCallback, useEffect, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/controls/button';
import {IconButton} from '../../components/controls/icon_button';
import {NavigationBar} from '../../components/layout/navigation_bar';
import {Screen} from '../../components/layout/screen';
import {Banner} from '../../components/messages/banner_list';
import {PlayerBar} from '../../components/playback/player_bar';
import {useServices} from '../../components/services_context';
import {useShareActions} from '../../components/share/use_share_actions';
import {FretPad} from '../../components/tabs/fret_pad';
import {HistoryButtons} from '../../components/tabs/history_buttons';
import {TabGrid} from '../../components/tabs/tab_grid';
import {TabSettings} from '../../components/tabs/tab_settings';
import {TabTitleRow} from '../../components/tabs/tab_title_row';
import {TabEditor} from '../../stores/tabs/TabEditor';
import {TabPlayer} from '../../stores/tabs/TabPlayer';

const COMPACT_CONTENT_HEIGHT = 600;

function useTabControllers(draft) {
  const {audioEngine, lifecycle, messageStore} = useServices();
  const {editor, player} = useMemo(() => {
    const tabPlayer = new TabPlayer({draft, audioEngine, messageStore});
    const onFretEntered = cell => tabPlayer.playCell(cell);
    return {
      player: tabPlayer,
      editor: new TabEditor({draft, messageStore, onFretEntered}),
    };
  }, [audioEngine, draft, messageStore]);

  useFocusEffect(useCallback(() => () => player.stop(), [player]));
  // Android pauses the timer that schedules the notes in the background.
  useEffect(
    () => lifecycle.onLeaveForeground(() => player.stop()),
    [lifecycle, player],
  );
  return {editor, player};
}

const DamagedFileBanner = observer(function DamagedFileBanner({tabDocument}) {
  const {status, message} = tabDocument.record;
  return (
    status === 'damaged' && (
      <Banner
        text={`${message} Changes made here will be saved as a new tab.`}
      />
    )
  );
});

/** The tab editor, once `tabDocument` is open. */
export function OpenTabScreen({tabDocument, onDone}) {
  const {draft} = tabDocument;
  const {editor, player} = useTabControllers(draft);
  const {shareTabAsText} = useShareActions();
  const [isCompact, setIsCompact] = useState(false);

  async function shareTab() {
    editor.endEntry();
    // A conflict during this save moves the document to a new id.
    await tabDocument.save();
    await shareTabAsText(tabDocument.record.id);
  }

  return (
    <Screen
      header={
        <NavigationBar leading={<HistoryButtons draft={draft} />}>
          <IconButton label="Share" icon={Share} onPress={shareTab} />
          <Button label="Done" onPress={onDone} />
        </NavigationBar>
      }>
      <DamagedFileBanner tabDocument={tabDocument} />
      <View
        style={styles.content}
        onLayout={({nativeEvent}) =>
          setIsCompact(nativeEvent.layout.height < COMPACT_CONTENT_HEIGHT)
        }>
        <TabTitleRow editor={editor} player={player} />
        <TabSettings editor={editor} />
        <TabGrid draft={draft} player={player} />
        <PlayerBar />
        <FretPad editor={editor} isCompact={isCompact} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({content: {flex: 1}});
