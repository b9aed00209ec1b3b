import { execFileSync, type SpawnOptions } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ManagedProcess } from '@/dev/stack/ManagedProcess';
import { LOOPBACK_HOST } from '@/dev/stack/network';
import { waitUntil } from '@/dev/stack/waitUntil';

const SUPERUSER = 'postgres';

function readOutput(command: string, args: string[], options: SpawnOptions = {}): string {
  return execFileSync(command, args, { ...options, encoding: 'utf8' }).trim();
}

/** PostgreSQL refuses to run as root. */
function getServerAccount(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  return {
    uid: Number(readOutput('id', ['-u', SUPERUSER])),
    gid: Number(readOutput('id', ['-g', SUPERUSER])),
  };
}

/** A PostgreSQL server in a temporary directory, which a test may kill. */
export class PrivatePostgres {
  readonly process: ManagedProcess;
  private readonly binaryDirectory = readOutput('pg_config', ['--bindir']);
  private readonly dataDirectory = mkdtempSync(path.join(tmpdir(), 'tallyhoop-postgres-'));

  constructor(private readonly port: number) {
    const account = getServerAccount();
    const spawnOptions = { ...account, cwd: this.dataDirectory };
    if (account) chownSync(this.dataDirectory, account.uid, account.gid);
    const initdbArgs = ['--auth=trust', `--username=${SUPERUSER}`, '--encoding=UTF8', '--no-sync'];
    this.runProgram('initdb', [...initdbArgs, '--no-locale', this.dataDirectory], spawnOptions);
    this.process = new ManagedProcess({
      name: 'postgres',
      command: path.join(this.binaryDirectory, 'postgres'),
      args: ['-D', this.dataDirectory, '-h', LOOPBACK_HOST, '-p', String(port), '-k', ''],
      spawnOptions,
      onLine: () => {},
    });
  }

  getUrl(databaseName: string): string {
    return `postgresql://${SUPERUSER}@${LOOPBACK_HOST}:${this.port}/${databaseName}`;
  }

  /** Resolves once crash recovery, if any, has finished. */
  async start(): Promise<void> {
    await this.process.start();
    await waitUntil('PostgreSQL accepts connections', () => {
      this.process.assertRunning();
      try {
        this.runProgram('pg_isready', ['--dbname', this.getUrl('postgres')]);
        return true;
      } catch {
        return false;
      }
    });
  }

  runProgram(name: string, args: string[], options?: SpawnOptions): string {
    return readOutput(path.join(this.binaryDirectory, name), args, options);
  }

  async remove(): Promise<void> {
    await this.process.stop();
    rmSync(this.dataDirectory, { recursive: true, force: true });
  }
}
