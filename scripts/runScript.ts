import path from 'node:path';

/** npm runs scripts in the project's root, and INIT_CWD is where the command was typed. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', argument);
}

/** Runs a script's main function, and reports a failure by its message alone. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}
