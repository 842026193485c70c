import { spawnSync } from 'node:child_process';
import path from 'node:path';

import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';

const SERVER_DIRECTORY = path.resolve(__dirname, '../server');

export function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Creates, migrates and fills the database, and builds the map tiles. Exits when a step fails. */
export function prepareServer(prepareArguments: string[]): void {
  const importCheck = spawnSync('poetry', ['run', 'python', '-c', 'import asyncpg'], {
    cwd: SERVER_DIRECTORY,
  });
  if (importCheck.error) {
    exitWithError('Poetry is not installed, or is not on PATH.');
  }
  if (importCheck.status !== 0) {
    exitWithError("The server's packages are not installed; run `poetry install` in server/.");
  }
  const { status } = spawnSync(
    'poetry',
    ['run', 'python', '-m', 'dev.prepare', ...prepareArguments],
    {
      cwd: SERVER_DIRECTORY,
      stdio: 'inherit',
    },
  );
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

export function buildServerCommands(options: {
  apiPort: string;
  reloadsOnChange: boolean;
}): ConcurrentlyCommandInput[] {
  const reloadFlags = options.reloadsOnChange
    ? '--reload --reload-dir stoopsweep --reload-dir dev'
    : '';
  return [
    {
      name: 'api',
      cwd: SERVER_DIRECTORY,
      command: `poetry run uvicorn dev.main:app --port ${options.apiPort} --log-level warning ${reloadFlags}`,
    },
    {
      name: 'worker',
      cwd: SERVER_DIRECTORY,
      command: `poetry run celery --quiet --app dev.worker worker --pool solo --beat --schedule var/schedule-${options.apiPort}`,
    },
  ];
}

/** Runs `commands` side by side. Ctrl-C, or the exit of one of them, stops them all. */
export function runCommands(commands: ConcurrentlyCommandInput[]): void {
  const { result } = concurrently(commands, {
    killOthersOn: ['failure', 'success'],
    prefixColors: ['auto'],
  });
  result.catch(() => {
    process.exitCode = 1;
  });
}
