import {buffer} from 'node:stream/consumers';
import {createDiskVolume} from './disk_volume.mjs';

function isFromPreview({method, headers, socket}) {
  const origins = ['127.0.0.1', 'localhost'].map(
    host => `http://${host}:${socket.localPort}`,
  );
  return method === 'POST' && origins.includes(headers.origin);
}

async function callVolume(volume, request) {
  const query = new URL(request.url, request.headers.origin).searchParams;
  const method = query.get('method');
  if (!Object.hasOwn(volume, method)) {
    throw new Error(`unknown volume method ${method}`);
  }
  const result = await volume[method](
    ...JSON.parse(query.get('args')),
    await buffer(request),
  );
  return Buffer.isBuffer(result) ? result : JSON.stringify(result ?? null);
}

/** A Vite plugin that serves `storageDirectory` to the preview at /volume. */
export function createVolumePlugin(storageDirectory) {
  function addMiddleware(server) {
    const volume = createDiskVolume(storageDirectory);
    server.middlewares.use('/volume', async (request, response) => {
      if (!isFromPreview(request)) {
        response.writeHead(403).end('origin is not the preview');
        return;
      }
      try {
        response.end(await callVolume(volume, request));
      } catch (error) {
        response.writeHead(400).end(error.message);
      }
    });
  }

  return {
    name: 'volume',
    configureServer: addMiddleware,
    configurePreviewServer: addMiddleware,
  };
}
