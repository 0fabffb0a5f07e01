import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { DATA_DIRECTORY, REPOSITORY_DIRECTORY, SERVER_ENVIRONMENT } from './environment';

interface Mail {
  to: string;
  subject: string;
  body: string;
}

/** Runs the operator CLI against the server under test and returns its output. */
export async function runOperatorCommand(...commandArguments: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(
    'npm',
    ['run', '--silent', 'inkloom', '--', ...commandArguments],
    {
      cwd: REPOSITORY_DIRECTORY,
      env: { ...process.env, ...SERVER_ENVIRONMENT },
    },
  );
  return stdout;
}

export function readMail(recipient: string): Mail[] {
  const logPath = path.join(DATA_DIRECTORY, 'mail.jsonl');
  const lines = existsSync(logPath) ? readFileSync(logPath, 'utf8').split('\n').slice(0, -1) : [];
  return lines.map(line => JSON.parse(line) as Mail).filter(mail => mail.to === recipient);
}
