import {transformAsync} from '@babel/core';
import {transformWithOxc} from 'vite';

const WORKLET_PACKAGES =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler|keyboard-controller|actions-sheet)\/.*\.js$/;
const WORKLET_SYNTAX =
  /worklet|useAnimated|useDerivedValue|runOnUI|withTiming|withSpring|Gesture\b/;

/** Compiles the JSX in the project's .js files. */
export const jsxPlugin = {
  name: 'jsx',
  enforce: 'pre',
  transform: {
    filter: {id: {include: /\.js$/, exclude: /node_modules/}},
    handler: (code, id) =>
      transformWithOxc(code, id, {lang: 'jsx', jsx: {runtime: 'automatic'}}),
  },
};

/** Runs the worklets Babel plugin on libraries, as Metro does for the phone. */
export const workletsPlugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {id: WORKLET_PACKAGES, code: WORKLET_SYNTAX},
    async handler(code, id) {
      const result = await transformAsync(code, {
        filename: id,
        babelrc: false,
        configFile: false,
        parserOpts: {plugins: ['jsx']},
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      });
      return {code: result.code, map: null};
    },
  },
};
