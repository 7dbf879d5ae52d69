// Import this first in an entry file for the standalone Hermes VM. It adds what
// the phone's newer Hermes and React Native provide, and that VM lacks.
/* global print */
/* eslint-disable no-extend-native */
import {Buffer} from 'buffer';

global.console = {log: print, warn: print, error: print};
global.queueMicrotask = callback => Promise.resolve().then(callback);
// This VM's clearTimeout throws on null.
const {clearTimeout: clearTimer} = global;
global.clearTimeout = id => typeof id === 'number' && clearTimer(id);
global.atob = text => Buffer.from(text, 'base64').toString('latin1');
global.TextEncoder = class {
  encode(text) {
    return Buffer.from(text, 'utf8');
  }
};
Object.defineProperty(Array.prototype, 'at', {
  value(index) {
    return this[index < 0 ? this.length + index : index];
  },
});

/** Runs `main`, and reports its success to scripts/run_on_hermes.mjs. */
export function runMain(main) {
  main().then(
    () => print('HERMES_RUN_COMPLETE'),
    error => print(error.stack),
  );
}
