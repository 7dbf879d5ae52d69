import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {RecordingPresenter} from '../../components/recording/recording_presenter';
import {ImportPresenter} from '../../components/share/import_presenter';
import {SheetHost} from '../../components/sheets/sheet_host';
import {MovePresenter} from '../../components/storage/move_presenter';
import {PALETTES} from '../../theme/colors';
import {useThemeName} from '../../theme/theme_context';
import {NoteEditorScreen} from '../editor/NoteEditorScreen';
import {OrphanMediaScreen} from '../settings/OrphanMediaScreen';
import {TabEditorScreen} from '../tab_editor/TabEditorScreen';
import {BottomTabs} from './BottomTabs';

const Stack = createNativeStackNavigator();

function createNavigationTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
    },
  };
}

const NAVIGATION_THEMES = {
  light: createNavigationTheme(DefaultTheme, PALETTES.light),
  dark: createNavigationTheme(DarkTheme, PALETTES.dark),
};

export function RootStack() {
  return (
    <NavigationContainer
      theme={NAVIGATION_THEMES[useThemeName()]}
      documentTitle={{enabled: false}}>
      <SheetHost>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          <Stack.Screen name="BottomTabs" component={BottomTabs} />
          <Stack.Screen
            name="NoteEditor"
            component={NoteEditorScreen}
            getId={({params}) => params.noteKey}
          />
          <Stack.Screen name="TabEditor" component={TabEditorScreen} />
          <Stack.Screen name="OrphanMedia" component={OrphanMediaScreen} />
        </Stack.Navigator>
        <RecordingPresenter />
        <ImportPresenter />
        <MovePresenter />
      </SheetHost>
    </NavigationContainer>
  );
}
