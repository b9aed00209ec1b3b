import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import treeKill from 'tree-kill';

import { isPortOpen } from './network';
import { waitUntil } from './waitUntil';

const STOP_TIMEOUT_MS = 10_000;
const RECENT_LINE_COUNT = 30;

export type ProcessDefinition = {
  name: string;
  command: string;
  args: string[];
  spawnOptions: SpawnOptions;
  /** `start` resolves once the process listens on this loopback port. */
  port?: number;
  onLine: (name: string, line: string) => void;
};

/** A long-running child process that can be stopped, killed and started again. */
export class ManagedProcess {
  private child?: ChildProcess;
  private recentLines: string[] = [];

  constructor(readonly definition: ProcessDefinition) {}

  get isRunning(): boolean {
    return this.child?.exitCode === null && this.child.signalCode === null;
  }

  get pid(): number {
    if (this.child?.pid === undefined) throw new Error(`${this.definition.name} has no pid`);
    return this.child.pid;
  }

  async start(): Promise<void> {
    const { name, command, args, spawnOptions, port } = this.definition;
    const child = spawn(command, args, { ...spawnOptions, stdio: ['ignore', 'pipe', 'pipe'] });
    this.child = child;
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => this.recordLine(line));
    }
    await once(child, 'spawn');
    if (port === undefined) return;
    await waitUntil(`${name} listens on port ${port}`, () => {
      this.assertRunning();
      return isPortOpen(port);
    });
  }

  assertRunning(): void {
    if (this.isRunning) return;
    throw new Error(`${this.definition.name} exited:\n${this.recentLines.join('\n')}`);
  }

  /** Sends SIGTERM, then SIGKILL if the process outlives the timeout. */
  async stop(): Promise<void> {
    if (!this.child || !this.isRunning) return;
    const timer = setTimeout(() => void this.kill(), STOP_TIMEOUT_MS);
    this.child.kill('SIGTERM');
    await once(this.child, 'exit');
    clearTimeout(timer);
  }

  /** Sends SIGKILL to the process and its descendants. */
  async kill(): Promise<void> {
    if (!this.child || !this.isRunning) return;
    treeKill(this.pid, 'SIGKILL');
    await once(this.child, 'exit');
  }

  private recordLine(line: string): void {
    this.recentLines = [...this.recentLines, line].slice(-RECENT_LINE_COUNT);
    this.definition.onLine(this.definition.name, line);
  }
}
