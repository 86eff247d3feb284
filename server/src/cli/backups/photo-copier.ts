import type { ImageStore } from '../../core/ports';
import { reasonOf } from '../command-error';

const readsAtOnce = 8;
// A bucket that is away can take half a minute over each read.
const mostFailures = 40;

/** A photo that cannot be read, or does not fit, is left out: photos must never cost the database its backup. */
export function photoCopier(
  images: ImageStore,
  hasRoom: () => Promise<boolean>,
  add: (name: string, bytes: Buffer) => Promise<void>,
) {
  const [listed, done] = [new Set<string>(), new Set<string>()];
  const failures: string[] = [];
  const fail = (error: unknown) => void failures.push(reasonOf(error));
  let isListed = false;

  async function read(name: string) {
    const bytes = await images.read(name);
    done.add(name);
    return bytes;
  }

  /** Adds those that are not in yet. */
  async function copyNew(): Promise<void> {
    const all = await images.names().catch(fail);
    isListed = all !== undefined;
    const names = (all ?? []).filter((name) => !done.has(name));
    for (const name of names) listed.add(name);
    while (names.length > 0 && failures.length < mostFailures) {
      if (!(await hasRoom())) return fail('the disk has no room for them');
      const some = names
        .splice(-readsAtOnce)
        .map(async (name) => ({ name, bytes: await read(name).catch(fail) }));
      for (const { name, bytes } of await Promise.all(some)) if (bytes) await add(name, bytes);
    }
  }

  /** A sentence, or undefined if every photo is in. */
  function whatIsMissing(): string | undefined {
    if (isListed && done.size === listed.size) return undefined;
    const count = isListed ? `${listed.size - done.size} of ${listed.size}` : 'an unknown number of';
    return `The backup has the whole database, but lacks ${count} photo files: ${failures.at(-1)}.`;
  }
  return { copyNew, whatIsMissing };
}
