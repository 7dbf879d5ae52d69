import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import Folder from 'lucide-react-native/icons/folder';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Settings from 'lucide-react-native/icons/settings';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../components/controls/app_text';
import {Icon} from '../../components/controls/icon';
import {Touchable} from '../../components/controls/touchable';
import {PlayerBar} from '../../components/playback/player_bar';
import {createStyleHook} from '../../theme/theme_context';
import {DirectoryTreeScreen} from '../directories/DirectoryTreeScreen';
import {NoteIndexScreen} from '../notes/NoteIndexScreen';
import {SettingsScreen} from '../settings/SettingsScreen';

const Navigator = createBottomTabNavigator();

const DESTINATIONS = [
  {
    name: 'Notes',
    label: 'Notes',
    icon: NotebookPen,
    component: NoteIndexScreen,
  },
  {
    name: 'Directories',
    label: 'Folders',
    icon: Folder,
    component: DirectoryTreeScreen,
  },
  {
    name: 'Settings',
    label: 'Settings',
    icon: Settings,
    component: SettingsScreen,
  },
];

function BottomBar({state, navigation}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View>
      <PlayerBar />
      <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
        {DESTINATIONS.map(({name, label, icon}, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'textSecondary';
          return (
            <Touchable
              key={name}
              role="tab"
              label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.item}>
              <Icon icon={icon} color={color} size={24} />
              <AppText variant="caption" color={color} isStrong isCompact>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

function renderBottomBar(props) {
  return <BottomBar {...props} />;
}

export function BottomTabs() {
  return (
    <Navigator.Navigator
      tabBar={renderBottomBar}
      screenOptions={{headerShown: false}}>
      {DESTINATIONS.map(({name, component}) => (
        <Navigator.Screen key={name} name={name} component={component} />
      ))}
    </Navigator.Navigator>
  );
}

const useStyles = createStyleHook(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  item: {flex: 1, paddingTop: 8, paddingBottom: 4, alignItems: 'center'},
}));
