import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {preview} from 'vite';
import {createVolumePlugin} from '../../../dev/server/volume_plugin.mjs';
import {DiskFiles} from './disk_files.mjs';

const DEV_DIRECTORY = path.join(import.meta.dirname, '../../../dev');

/**
 * Serves the built preview (npm run build:preview) on its own port and storage
 * directory, and opens it in a new context of `browser`.
 *
 * @param options.files Initial content of the local root, by relative path.
 * @param options.query The preview's query string, such as '?icloud=available'.
 */
export async function openPreview(
  browser,
  {files = {}, query = '', ...contextOptions} = {},
) {
  const storageDirectory = mkdtempSync(path.join(tmpdir(), 'riffleaf-'));
  const [documents, iCloud, shareSheet] = [
    'documents',
    'icloud',
    'share_sheet',
  ].map(name => new DiskFiles(path.join(storageDirectory, name)));
  for (const [relativePath, content] of Object.entries(files)) {
    documents.write(relativePath, content);
  }

  const server = await preview({
    configFile: false,
    root: DEV_DIRECTORY,
    build: {outDir: '.build'},
    preview: {host: '127.0.0.1', port: 0},
    plugins: [createVolumePlugin(storageDirectory)],
  });
  const context = await browser.newContext({
    viewport: {width: 390, height: 844},
    ...contextOptions,
  });
  const page = await context.newPage();
  const pageErrors = [];
  const consoleErrors = [];
  const requestUrls = [];
  page.on('pageerror', error => pageErrors.push(error));
  page.on(
    'console',
    message => message.type() === 'error' && consoleErrors.push(message.text()),
  );
  context.on('request', request => requestUrls.push(request.url()));
  const [url] = server.resolvedUrls.local;
  await page.goto(url + query);

  return {
    page,
    url,
    documents,
    iCloud,
    shareSheet,
    pageErrors,
    consoleErrors,
    requestUrls,
    /** Presses a preview control, which is hidden at phone width. */
    pressControl: text =>
      page.locator('#controls button', {hasText: text}).dispatchEvent('click'),
    async close() {
      await context.close();
      await server.close();
      rmSync(storageDirectory, {recursive: true});
    },
  };
}
