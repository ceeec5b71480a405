/** A problem with the developer's machine, whose message needs no stack trace. */
export class SetupError extends Error {}

/** Runs a script's `main`, and sets a failing exit code if it throws a `SetupError`. */
export async function runScript(main: () => void | Promise<void>) {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof SetupError)) {
      throw error;
    }
    console.error(error.message);
    process.exitCode = 1;
  }
}
