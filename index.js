import * as fs from '@dr.pogodin/react-native-fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import {MenuView} from '@react-native-menu/menu';
import * as keepAwake from '@sayem314/react-native-keep-awake';
import {
  Alert,
  Appearance,
  AppRegistry,
  AppState,
  Linking,
  NativeModules,
  Platform,
} from 'react-native';
import {
  AudioContext,
  AudioManager,
  decodeAudioData,
} from 'react-native-audio-api';
import {EnrichedTextInput} from 'react-native-enriched-html';
import Sound from 'react-native-nitro-sound';
import permissions from 'react-native-permissions';
import Share from 'react-native-share';
import {name as appName} from './app.json';
import {createApp} from './src/create_app';

const App = createApp({
  platform: Platform.OS,
  decodeAudioData,
  fs,
  keepAwake,
  permissions,
  Alert,
  Appearance,
  AppState,
  AsyncStorage,
  AudioContext,
  AudioManager,
  Clipboard,
  EnrichedTextInput,
  ICloudContainer: NativeModules.ICloudContainer,
  Linking,
  MenuView,
  Share,
  Sound,
});

AppRegistry.registerComponent(appName, () => App);
