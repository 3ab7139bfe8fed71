/** Exits with the code that `main` returns, or prints its error and exits with 1. */
export function runScript(main: (cliArguments: string[]) => Promise<number>): void {
  main(process.argv.slice(2)).then(
    (exitCode) => process.exit(exitCode),
    (error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      process.exit(1);
    },
  );
}
