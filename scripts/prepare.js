// npm runs this to pack, and to install from a git URL. It also runs it on a plain install in a checkout, which
// needs no build yet.
import { realpathSync } from 'node:fs';
import { sep } from 'node:path';

const isPacking = ['pack', 'publish'].includes(process.env.npm_command);
const isCalledHere = (realpathSync(process.env.INIT_CWD ?? '.') + sep).startsWith(realpathSync('.') + sep);
if (isPacking || !isCalledHere) await import('./build.js');
