import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {View} from 'react-native';
import {getTabDisplayName, MAX_NAME_LENGTH} from '../../formats/tabs/tab';
import {getTuningName} from '../../formats/tabs/tunings';
import {TOUCH_TARGET} from '../../theme/metrics';
import {createStyleHook} from '../../theme/theme_context';
import {AppText} from '../controls/app_text';
import {MenuButton} from '../controls/menu_button';
import {Touchable} from '../controls/touchable';
import {Card} from '../layout/card';
import {useServices} from '../services_context';
import {useShowSheet} from '../sheets/sheet_host';
import {TextPromptSheet} from '../sheets/text_prompt_sheet';
import {TabPreview} from '../tabs/tab_preview';
import {UnavailableChip} from './unavailable_chip';

function formatDetails({tuning, capo, tempoBpm}) {
  return [getTuningName(tuning), capo > 0 && `Capo ${capo}`, `${tempoBpm} bpm`]
    .filter(Boolean)
    .join(' · ');
}

/** A tab in a note: its first columns, or all of them if `isExpanded`. */
export const TabChip = observer(function TabChip({
  tabId,
  menuActions = [],
  isSelected,
  isExpanded,
  onPress,
}) {
  const {tabStore} = useServices();
  const showSheet = useShowSheet();
  const styles = useStyles();
  const {status, message, tab} = tabStore.getTab(tabId);

  useEffect(() => {
    if (status === 'not-downloaded') {
      tabStore.loadTab(tabId);
    }
  }, [status, tabId, tabStore]);

  if (status !== 'ready') {
    return (
      <UnavailableChip
        type="tab"
        status={status}
        message={message}
        menuActions={menuActions}
        isSelected={isSelected}
        onRetry={() => tabStore.loadTab(tabId)}
      />
    );
  }

  const renameAction = {
    title: 'Rename',
    symbol: 'pencil',
    onPress: () =>
      showSheet(TextPromptSheet, {
        title: 'Rename tab',
        label: 'Tab name',
        initialValue: tab.name,
        maxLength: MAX_NAME_LENGTH,
        onSubmit: name => tabStore.renameTab(tabId, name.trim()),
      }),
  };
  const name = getTabDisplayName(tab);
  const details = formatDetails(tab);
  return (
    <Card style={isSelected && styles.selected}>
      <Touchable label={`Open tab ${name}, ${details}`} onPress={onPress}>
        <View style={styles.header}>
          <AppText
            variant="secondary"
            isStrong
            numberOfLines={1}
            style={styles.title}>
            {name}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            style={styles.title}>
            {details}
          </AppText>
        </View>
        <View aria-hidden style={styles.preview}>
          <TabPreview tab={tab} isExpanded={isExpanded} />
        </View>
      </Touchable>
      <View style={styles.menu}>
        <MenuButton
          label="Tab options"
          icon={Ellipsis}
          color="textSecondary"
          actions={[renameAction, ...menuActions]}
        />
      </View>
    </Card>
  );
});

const useStyles = createStyleHook(colors => ({
  selected: {borderColor: colors.accent},
  header: {
    minHeight: 36,
    paddingTop: 10,
    paddingBottom: 4,
    paddingLeft: 12,
    paddingRight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
  title: {maxWidth: '100%'},
  preview: {paddingHorizontal: 12, paddingBottom: 10},
  menu: {position: 'absolute', top: 0, right: 0},
}));
