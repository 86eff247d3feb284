// npm runs this to pack, and to install from a git URL. It also runs it on a plain install in a checkout, which
// needs no build yet.
import { existsSync, realpathSync } from 'node:fs';
import { sep } from 'node:path';

const isGlobal = process.env.npm_config_global === 'true';
const isPacking = ['pack', 'publish'].includes(process.env.npm_command);
const isCalledHere = (realpathSync(process.env.INIT_CWD ?? '.') + sep).startsWith(realpathSync('.') + sep);

if (isGlobal || isPacking || !isCalledHere) {
  const hasTools = existsSync('node_modules/esbuild');
  if (isGlobal && !hasTools) {
    // For a git URL, npm links its temporary clone into the global folder and then deletes the clone.
    console.error(
      'npm cannot build this during a global install. Run `npm pack` on the folder or the git URL,',
    );
    console.error('then `npm install --global` on the .tgz file that it makes.');
    process.exit(1);
  }
  if (!hasTools) await import('./install.js');
  await import('./build.js');
}
