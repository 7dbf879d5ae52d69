import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import {observer} from 'mobx-react';
import {View} from 'react-native';
import {CARD_MARGIN, CARD_RADIUS, TOUCH_TARGET} from '../../theme/metrics';
import {createStyleHook} from '../../theme/theme_context';
import {AppText} from '../controls/app_text';
import {Button} from '../controls/button';
import {Icon} from '../controls/icon';
import {IconButton} from '../controls/icon_button';
import {useServices} from '../services_context';
import {useAnnouncement} from './use_announcement';

/** A notice that stays on screen. An action is {label, onPress}. */
export function Banner({text, actions = [], onDismiss}) {
  const styles = useStyles();
  const buttons = actions.map(action => (
    <Button key={action.label} {...action} />
  ));
  const areButtonsInline = actions.length === 1 && !onDismiss;
  return (
    <View role="alert" style={styles.banner}>
      <View style={styles.row}>
        <Icon icon={CircleAlert} color="accent" size={20} />
        <AppText variant="secondary" isCompact style={styles.text}>
          {text}
        </AppText>
        {areButtonsInline && buttons}
        {onDismiss && (
          <IconButton
            label="Dismiss"
            icon={X}
            iconSize={18}
            color="textSecondary"
            onPress={onDismiss}
          />
        )}
      </View>
      {!areButtonsInline && <View style={styles.buttons}>{buttons}</View>}
    </View>
  );
}

export const BannerList = observer(function BannerList() {
  const {messageStore} = useServices();
  return [...messageStore.banners].map(([key, banner]) => (
    <Banner
      key={key}
      text={banner.text}
      actions={banner.actions}
      onDismiss={
        banner.isDismissible ? () => messageStore.clearBanner(key) : undefined
      }
    />
  ));
});

/** Speaks the newest banner. It is mounted once, while BannerList is on every screen. */
export const BannerAnnouncer = observer(function BannerAnnouncer() {
  const {banners} = useServices().messageStore;
  useAnnouncement([...banners.values()].at(-1)?.text);
  return null;
});

const useStyles = createStyleHook(colors => ({
  banner: {
    marginHorizontal: CARD_MARGIN,
    marginVertical: 4,
    paddingLeft: 12,
    paddingRight: 4,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.accentTint,
  },
  row: {minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center'},
  text: {flex: 1, paddingVertical: 10, paddingHorizontal: 10},
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 8,
  },
}));
