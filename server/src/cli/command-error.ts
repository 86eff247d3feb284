import { outageOf } from '../core/outage';

/** A failure that the person at the terminal can mend. It is printed without a stack trace. */
export class CommandError extends Error {}

/** What to print for a failure that is no fault of the program's. */
export function messageOf(error: unknown): string | undefined {
  if (error instanceof CommandError) return error.message;
  const outage = outageOf(error);
  if (outage === 'disk_full')
    return `There is no room on the disk. Make some, then try again. (${reasonOf(error)})`;
  if (outage) return `The database could not be used. Try again once it is back. (${reasonOf(error)})`;
  // System errors, such as a folder that cannot be written, name their own cause.
  return error instanceof Error && 'syscall' in error ? error.message : undefined;
}

/** A failed connection often has its reason only in its code or its cause. */
export function reasonOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const reason = error.message || ((error as NodeJS.ErrnoException).code ?? error.name);
  return error.cause ? `${reason}: ${reasonOf(error.cause)}` : reason;
}
