/** A problem with the command's input. It is printed without a stack trace. */
export class InputError extends Error {}

export function runCommand(main: () => void | Promise<void>): void {
  Promise.resolve()
    .then(main)
    .catch((error: unknown) => {
      console.error(error instanceof InputError ? error.message : error);
      process.exitCode = 1;
    });
}
