/** Started by Playwright: recreates the test database, then runs the API and the worker on it. */
import { buildServerCommands, prepareServer, runCommands } from '../../dev/serverProcesses';
import { API_PORT } from './addresses';

prepareServer(['--reset', ...process.argv.slice(2)]);
runCommands(buildServerCommands({ apiPort: API_PORT, reloadsOnChange: false }));
