// Captures every scene in every variant to .output/screenshots/<variant>/, and
// prints its console errors and accessibility problems. An optional argument is
// a regular expression that selects "<variant>/<scene>".
import path from 'node:path';
import {launchBrowser} from '../../test/e2e/support/browser.mjs';
import {openPreview} from '../../test/e2e/support/preview.mjs';
import {OUTPUT_DIRECTORY} from '../metro_bundle.mjs';
import {auditControls} from './audit.mjs';
import {applyFontScale} from './font_scale.mjs';
import {SCENES} from './scenes.mjs';

const ANIMATION_MS = 900;
const LARGE_PHONE = {
  viewport: {width: 390, height: 844},
  insets: {top: 47, bottom: 34},
};
const SMALL_PHONE = {viewport: {width: 320, height: 568}, insets: {top: 20}};

const VARIANTS = {
  light: {...LARGE_PHONE, colorScheme: 'light'},
  dark: {...LARGE_PHONE, colorScheme: 'dark'},
  small_light: {...SMALL_PHONE, colorScheme: 'light'},
  small_dark: {...SMALL_PHONE, colorScheme: 'dark'},
  large_type: {...LARGE_PHONE, colorScheme: 'light', fontScale: 2},
};

async function captureScene(
  browser,
  name,
  scene,
  {insets, fontScale, ...contextOptions},
) {
  const app = await openPreview(browser, {
    ...contextOptions,
    ...scene.options,
    deviceScaleFactor: 2,
  });
  const {page} = app;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {insets});

  await scene.prepare(page, app);
  await page.waitForTimeout(ANIMATION_MS);
  if (fontScale) {
    await page.evaluate(applyFontScale, fontScale);
    await page.waitForTimeout(ANIMATION_MS);
  }
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, 'screenshots', `${name}.png`),
  });
  const problems = [
    ...app.pageErrors,
    ...app.consoleErrors,
    ...(await page.evaluate(auditControls)),
  ];
  problems.forEach(problem => console.log(`  ${problem}`));
  await app.close();
}

const filter = new RegExp(process.argv[2] ?? '');
const browser = await launchBrowser();
for (const [variantName, variant] of Object.entries(VARIANTS)) {
  for (const [sceneName, scene] of Object.entries(SCENES)) {
    const name = `${variantName}/${sceneName}`;
    if (filter.test(name)) {
      console.log(name);
      await captureScene(browser, name, scene, variant);
    }
  }
}
await browser.close();
