// Runs the formats and stores on Hermes, which lacks some of what Jest's Node has.
import {runMain} from './runtime';
import * as checks from './smoke_checks';

runMain(async () => {
  for (const platform of ['ios', 'android']) {
    for (const [name, runCheck] of Object.entries(checks)) {
      await runCheck(platform);
      console.log(`ok ${platform} ${name}`);
    }
  }
});
