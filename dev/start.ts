/** `npm run dev`: prepares the database, then runs the API, the worker and the browser preview. */
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';

import { buildServerCommands, exitWithError, prepareServer, runCommands } from './serverProcesses';

const apiPort = process.env.API_PORT ?? '8000';
// Port 8081 stays free for the Metro server of `npm run android` and `npm run ios`.
const previewPort = process.env.PREVIEW_PORT ?? '8082';

async function checkPortIsFree(port: string, variableName: string): Promise<void> {
  const server = createServer().listen(Number(port), '127.0.0.1');
  await once(server, 'listening').catch(() =>
    exitWithError(`Port ${port} is in use; stop its process or set ${variableName}.`),
  );
  await once(server.close(), 'close');
}

async function startDevelopmentServers(): Promise<void> {
  await checkPortIsFree(apiPort, 'API_PORT');
  await checkPortIsFree(previewPort, 'PREVIEW_PORT');
  prepareServer([]);

  const apiUrl = `http://127.0.0.1:${apiPort}`;
  console.log(`\nPreview: http://localhost:${previewPort}\nAPI:     ${apiUrl}\n`);
  runCommands([
    ...buildServerCommands({ apiPort, reloadsOnChange: true }),
    {
      name: 'preview',
      cwd: path.join(__dirname, 'preview'),
      command: `expo start --localhost --port ${previewPort}`,
      env: { EXPO_PUBLIC_API_URL: apiUrl, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  ]);
}

void startDevelopmentServers();
