/** A failure that the person at the terminal can mend. It is printed without a stack trace. */
export class CommandError extends Error {}

/** A failed connection often has its reason only in its code or its cause. */
export function reasonOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const reason = error.message || ((error as NodeJS.ErrnoException).code ?? error.name);
  return error.cause ? `${reason}: ${reasonOf(error.cause)}` : reason;
}
