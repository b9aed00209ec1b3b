import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { OIDC_CLIENT } from '../identityProvider/client';
import { startIdentityProvider } from '../identityProvider/startIdentityProvider';
import { ManagedProcess, type ProcessDefinition } from './ManagedProcess';
import { isPortOpen, LOOPBACK_HOST, type RunningServer } from './network';
import { PYTHON_PATH, SERVER_DIRECTORY } from './paths';

export type StackOptions = {
  ports: { api: number; smtp: number; identityProvider: number };
  /** The interface that the API and the provider listen on, and the host in their public URLs. */
  bindHost: string;
  publicHost: string;
  /** Receives the caught mail and the push log. */
  runDirectory: string;
  redisKeyPrefix: string;
  /** Replaces the database name in DATABASE_URL. */
  databaseName?: string;
  /** Overrides the server's settings. */
  environment?: Record<string, string>;
  /** Defaults to the development entry. */
  apiFactory?: string;
  onLine: ProcessDefinition['onLine'];
};

/** The server's development entries with a sign-in provider and an SMTP catcher. */
export class Stack {
  readonly apiUrl: string;
  readonly publicUrl: string;
  readonly mailDirectory: string;
  /** The push fake appends each send to this file as a line of JSON. */
  readonly pushLogPath: string;
  readonly api: ManagedProcess;
  readonly worker: ManagedProcess;
  readonly smtp: ManagedProcess;
  readonly processes: ManagedProcess[] = [];
  private readonly issuer: string;
  private readonly environment: NodeJS.ProcessEnv;
  private identityProvider?: RunningServer;

  constructor(readonly options: StackOptions) {
    const { ports, publicHost, runDirectory } = options;
    this.apiUrl = `http://${LOOPBACK_HOST}:${ports.api}`;
    this.publicUrl = `http://${publicHost}:${ports.api}`;
    this.issuer = `http://${LOOPBACK_HOST}:${ports.identityProvider}`;
    this.mailDirectory = path.join(runDirectory, 'mail');
    this.pushLogPath = path.join(runDirectory, 'pushes.jsonl');
    this.environment = this.buildEnvironment();

    this.api = this.addApiProcess('api', ports.api);
    this.worker = this.addPythonProcess('worker', [
      ...['celery', '--app', 'dev.worker', '--quiet', 'worker', '--pool', 'threads'],
      ...['--beat', '--without-mingle', '--without-gossip'],
    ]);
    const smtpArgs = ['dev.smtp_catcher', String(ports.smtp), this.mailDirectory];
    this.smtp = this.addPythonProcess('mail', smtpArgs, ports.smtp);
  }

  addApiProcess(name: string, port: number): ManagedProcess {
    const { bindHost, apiFactory = 'dev.main:create_development_app' } = this.options;
    const args = ['uvicorn', '--factory', apiFactory, '--host', bindHost, '--port', String(port)];
    return this.addPythonProcess(name, args, port);
  }

  /** Creates and migrates the database, and resolves once the API answers. */
  async start(): Promise<void> {
    const { ports, bindHost, publicHost } = this.options;
    Object.assign(this.environment, JSON.parse(await this.runStorageCommand('prepare')));
    await this.assertPortsFree();
    await mkdir(this.mailDirectory, { recursive: true });
    this.identityProvider = await startIdentityProvider({
      issuer: this.issuer,
      publicOrigin: `http://${publicHost}:${ports.identityProvider}`,
      bindHost,
      port: ports.identityProvider,
    });
    await Promise.all(this.processes.map((managedProcess) => managedProcess.start()));
  }

  async stop(): Promise<void> {
    await Promise.all(this.processes.map((managedProcess) => managedProcess.stop()));
    await this.identityProvider?.stop();
    this.identityProvider = undefined;
  }

  async assertPortsFree(): Promise<void> {
    for (const [name, port] of Object.entries(this.options.ports)) {
      if (await isPortOpen(port)) throw new Error(`Port ${port} (${name}) is already in use.`);
    }
  }

  /** Drops the database and deletes the Redis keys. */
  async removeStorage(): Promise<void> {
    await this.runStorageCommand('remove');
  }

  private buildEnvironment(): NodeJS.ProcessEnv {
    return {
      ...process.env,
      PYTHONUNBUFFERED: '1',
      // Celery prints this in containers and CI, where everything runs as root.
      PYTHONWARNINGS: "ignore:You're running the worker with superuser privileges",
      REDIS_KEY_PREFIX: this.options.redisKeyPrefix,
      PUBLIC_URL: this.publicUrl,
      SESSION_SECRET: 'a-session-secret-for-development-only',
      OIDC_ISSUER: this.issuer,
      OIDC_CLIENT_ID: OIDC_CLIENT.id,
      OIDC_CLIENT_SECRET: OIDC_CLIENT.secret,
      // Every test and tool signs in from one address.
      SIGN_IN_ATTEMPTS_PER_MINUTE: '100000',
      SMTP_HOST: LOOPBACK_HOST,
      SMTP_PORT: String(this.options.ports.smtp),
      SMTP_SECURITY: 'none',
      MAIL_SENDER: 'Tallyhoop <sheets@example.com>',
      PUSH_LOG_PATH: this.pushLogPath,
      ...this.options.environment,
    };
  }

  private addPythonProcess(name: string, moduleArgs: string[], port?: number): ManagedProcess {
    const managedProcess = new ManagedProcess({
      name,
      command: PYTHON_PATH,
      args: ['-m', ...moduleArgs],
      spawnOptions: { cwd: SERVER_DIRECTORY, env: this.environment },
      port,
      onLine: this.options.onLine,
    });
    this.processes.push(managedProcess);
    return managedProcess;
  }

  private async runStorageCommand(action: 'prepare' | 'remove'): Promise<string> {
    if (!existsSync(PYTHON_PATH)) {
      throw new Error("The server's packages are missing. Run: poetry -C server install");
    }
    const { databaseName, redisKeyPrefix } = this.options;
    const args = ['-m', 'dev.storage', action, '--redis-key-prefix', redisKeyPrefix];
    if (databaseName) args.push('--database-name', databaseName);
    try {
      const options = { cwd: SERVER_DIRECTORY, env: this.environment };
      return (await promisify(execFile)(PYTHON_PATH, args, options)).stdout;
    } catch (error) {
      throw new Error((error as { stderr: string }).stderr.trim(), { cause: error });
    }
  }
}
