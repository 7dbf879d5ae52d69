import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {TabChip} from '../../src/components/chips/tab_chip';
import {ServicesContext} from '../../src/components/services_context';
import {SheetHost} from '../../src/components/sheets/sheet_host';
import {TabEditorScreen} from '../../src/screens/tab_editor/TabEditorScreen';
import {FakeMenuView} from '../fakes/menu_view';
import {createTestApp} from './create_test_app';
import {advanceTime} from './render_app';
import {TAB_ID, TAB_PATH} from './sample_ids';

const Stack = createNativeStackNavigator();

function ChipScreen({navigation}) {
  return (
    <TabChip tabId={TAB_ID} onPress={() => navigation.navigate('TabEditor')} />
  );
}

export async function pressLabel(label) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime(1);
}

/** Renders the chip of a tab with `tabText`, on a screen that opens its editor. */
export async function renderTabChip(tabText, initialRouteName = 'Chip') {
  const app = await createTestApp({
    files: tabText ? {[TAB_PATH]: tabText} : {},
    prepareDevice: device => Object.assign(device, {MenuView: FakeMenuView}),
  });
  render(
    <ServicesContext.Provider value={app.services}>
      <NavigationContainer>
        <SheetHost>
          <Stack.Navigator
            initialRouteName={initialRouteName}
            screenOptions={{headerShown: false}}>
            <Stack.Screen name="Chip" component={ChipScreen} />
            <Stack.Screen
              name="TabEditor"
              component={TabEditorScreen}
              initialParams={{tabId: TAB_ID}}
            />
          </Stack.Navigator>
        </SheetHost>
      </NavigationContainer>
    </ServicesContext.Provider>,
    {wrapper: GestureHandlerRootView},
  );
  await advanceTime();
  return app;
}

/** Opens the editor from the chip, and lays out its grid. */
export async function renderTabEditor(tabText) {
  const app = await renderTabChip(tabText);
  await pressLabel(/^Open tab/);
  fireEvent(screen.getByTestId('tab-grid'), 'layout', {
    nativeEvent: {layout: {width: 356, height: 400}},
  });
  return app;
}
