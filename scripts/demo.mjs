import { parseArgs } from 'node:util';
import { safeOrigin } from '../src/api/origins.mjs';
import { servePreview } from './preview.mjs';

try {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: '5173' },
      'tessie-url': { type: 'string' },
      'eia-url': { type: 'string' },
    },
  });
  const port = Number(values.port);
  if (!/^\d+$/.test(values.port) || port > 65535) {
    throw new Error('--port must be a number from 0 to 65535.');
  }
  const originIn = flag => values[flag] && safeOrigin(values[flag]);
  const { url } = await servePreview({
    port,
    origins: { tessie: originIn('tessie-url'), eia: originIn('eia-url') },
  });
  console.log(`EV Cost Tracker preview: ${url}`);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
