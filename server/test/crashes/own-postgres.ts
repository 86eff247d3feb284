import { execFile, execFileSync } from 'node:child_process';
import { chownSync, existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';
import { freshFolder } from '../support/places';

const debianDir = '/usr/lib/postgresql';
const version = existsSync(debianDir) ? readdirSync(debianDir).sort((a, b) => b - a)[0] : '';
const program = (name) => join(debianDir, version, 'bin', name);

export const canRunPostgres = existsSync(program('initdb'));

/** PostgreSQL refuses to run as root. */
function ownerOf(dir) {
  if (process.getuid() !== 0) return {};
  const [uid, gid] = ['-u', '-g'].map((flag) => Number(execFileSync('id', [flag, 'postgres'])));
  chownSync(dir, uid, gid);
  return { uid, gid };
}

/** A server that this test may stop, which it could not do to the one that the others share. */
export async function ownPostgres() {
  const dir = freshFolder();
  const options = { ...ownerOf(dir), cwd: dir };
  const run = (name, ...args) => promisify(execFile)(program(name), ['-D', 'data', ...args], options);
  const start = () => run('pg_ctl', 'start', '--wait', '-l', 'log', '-o', `-k ${dir} -c listen_addresses=`);
  const stop = (mode) => run('pg_ctl', 'stop', '--wait', '--mode', mode);

  await run(
    'initdb',
    '--auth=trust',
    '--username=postgres',
    '--encoding=UTF8',
    '--locale=C.UTF-8',
    '--no-sync',
  );
  onTestFinished(() => existsSync(join(dir, 'data', 'postmaster.pid')) && stop('immediate'));
  await start();
  return { url: `postgresql://postgres@/postgres?host=${dir}`, start, stop };
}
