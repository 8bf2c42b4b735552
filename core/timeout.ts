/**
 * Runs `task` with a signal that aborts after `timeoutMs` or with `parentSignal`. The result rejects
 * at that moment, even if `task` ignores its signal.
 */
export async function runWithTimeout<Result>(
  timeoutMs: number,
  parentSignal: AbortSignal,
  task: (signal: AbortSignal) => Promise<Result>
): Promise<Result> {
  if (parentSignal.aborted) {
    throw new Error("The task was cancelled before it started");
  }
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const abortRejection = new Promise<never>((_, reject) =>
    controller.signal.addEventListener("abort", () =>
      reject(new Error(`The task was cancelled or exceeded ${timeoutMs} ms`))
    )
  );
  const timer = setTimeout(abort, timeoutMs);
  parentSignal.addEventListener("abort", abort);
  try {
    return await Promise.race([task(controller.signal), abortRejection]);
  } finally {
    clearTimeout(timer);
    parentSignal.removeEventListener("abort", abort);
  }
}
