/** A failure that the developer can fix. Its message names the fix and is printed without a stack trace. */
export class CommandError extends Error {}

export function runMain(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof CommandError ? error.message : error);
    process.exitCode = 1;
  });
}
