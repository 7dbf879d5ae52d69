import {observer} from 'mobx-react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {BannerAnnouncer} from '../components/messages/banner_list';
import {Toast} from '../components/messages/toast';
import {ServicesContext} from '../components/services_context';
import {PALETTES} from '../theme/colors';
import {ColorSchemeContext} from '../theme/theme_context';
import {ErrorBoundary} from './error/ErrorBoundary';
import {RootStack} from './stacks/RootStack';

export const App = observer(function App({services}) {
  const {colorScheme, isLoaded} = services.settingsStore;
  const backgroundColor = PALETTES[colorScheme].background;
  return (
    <GestureHandlerRootView style={[styles.root, {backgroundColor}]}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext.Provider value={services}>
            <ColorSchemeContext.Provider value={colorScheme}>
              <StatusBar
                barStyle={
                  colorScheme === 'dark' ? 'light-content' : 'dark-content'
                }
              />
              <ErrorBoundary
                onError={() => services.lifecycle.savePendingEdits()}>
                {isLoaded && <RootStack />}
              </ErrorBoundary>
              <Toast />
              <BannerAnnouncer />
            </ColorSchemeContext.Provider>
          </ServicesContext.Provider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
});

const styles = StyleSheet.create({root: {flex: 1}});
