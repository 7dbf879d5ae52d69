import {build} from 'vite';

/**
 * Opens a blank page in which the exports of the module at `entryPath` are the
 * global `pageModule`.
 */
export async function openModulePage(browser, entryPath) {
  const [{output}] = await build({
    configFile: false,
    logLevel: 'error',
    build: {
      write: false,
      minify: false,
      lib: {entry: entryPath, formats: ['iife'], name: 'pageModule'},
    },
  });
  const page = await browser.newPage();
  // Audio worklets need a secure context, which about:blank is not.
  await page.goto(new URL('blank.html', import.meta.url).href);
  await page.addScriptTag({content: output[0].code});
  return page;
}
