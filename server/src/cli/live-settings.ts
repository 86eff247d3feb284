import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { isIP } from 'node:net';
import { join, resolve } from 'node:path';
import { parseEnv } from 'node:util';
import * as v from 'valibot';
import { CommandError } from './command-error';
import { count, parseSettings, webAddress, type Environment } from './parse-settings';
import { CommonSettings, Origin } from './read-config';

const httpsMessage = 'must be an address that starts with https://';
/** Keys and tokens travel to these. Plain http is let through only where it cannot leave the machine. */
const secure = (schema: v.GenericSchema<string>) =>
  v.pipe(
    schema,
    v.check((typed) => {
      const { protocol, hostname } = new URL(typed);
      return protocol === 'https:' || ['localhost', '127.0.0.1', '[::1]'].includes(hostname);
    }, httpsMessage),
  );
const service = (fallback: string) => v.optional(secure(webAddress(httpsMessage)), fallback);

function isAddressOrRange(typed: string): boolean {
  const [, address = '', bits = '1'] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(typed) ?? [];
  return isIP(address) !== 0 && Number(bits) <= (isIP(address) === 4 ? 32 : 128);
}

export const StorageSettings = v.object({
  DATABASE_URL: v.optional(
    v.pipe(
      v.string(),
      v.regex(/^postgres(ql)?:\/\//, 'must be an address such as postgresql://USER:PASSWORD@HOST/NAME'),
    ),
  ),
  S3_BUCKET_URL: v.optional(
    webAddress('must be an address such as https://BUCKET.s3.ap-south-1.amazonaws.com'),
  ),
  BACKUP_DIR: v.optional(v.string()),
  BACKUPS_KEPT: count(7, 0),
});

/** Needed once there is an S3_BUCKET_URL. */
export const BucketSettings = v.object({
  S3_REGION: v.string(),
  S3_ACCESS_KEY_ID: v.string(),
  S3_SECRET_ACCESS_KEY: v.string(),
});

const ServingSettings = v.object({
  ...CommonSettings.entries,
  ...StorageSettings.entries,
  PUBLIC_URL: secure(Origin),
  TRUST_PROXY: v.optional(
    v.pipe(
      v.string(),
      v.transform((typed) => (typed === 'none' ? [] : typed.split(',').map((part) => part.trim()))),
      v.everyItem(
        (part) => part === 'loopback' || isAddressOrRange(part),
        'must be none, or a list such as loopback,10.0.0.5,10.1.0.0/16',
      ),
    ),
    'loopback',
  ),
  LOG_LEVEL: v.optional(
    v.picklist(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error'),
    'info',
  ),
  CASHFREE_CLIENT_ID: v.string(),
  CASHFREE_CLIENT_SECRET: v.string(),
  CASHFREE_UPI_LINKS: v.optional(v.picklist(['true', 'false'], 'must be true or false'), 'false'),
  CASHFREE_BASE_URL: service('https://api.cashfree.com/pg'),
  MSG91_AUTH_KEY: v.string(),
  MSG91_TEMPLATE_ID: v.string(),
  MSG91_CODE_VARIABLE: v.optional(v.string(), 'code'),
  MSG91_BASE_URL: service('https://control.msg91.com'),
  EXPO_ACCESS_TOKEN: v.optional(v.string()),
  EXPO_PUSH_BASE_URL: service('https://exp.host'),
});
export type ServingSettings = v.InferOutput<typeof ServingSettings>;

export const settingNames = Object.keys({ ...ServingSettings.entries, ...BucketSettings.entries });

export const settingsFile = (dir: string) => resolve(join(dir, 'settings.env'));

/** The folder's settings.env, and over it the environment. */
export function readEnvironment(dir: string): Environment {
  const file = settingsFile(dir);
  const saved = existsSync(file) ? parseEnv(readFileSync(file, 'utf8')) : {};
  const unknown = Object.keys(saved).filter((name) => !settingNames.includes(name));
  // Only what looks like a name is repeated: a stray line may be a secret.
  const shown = unknown.map((name) =>
    /^[A-Z][A-Z\d_]*$/.test(name) ? name : 'a line that is not NAME=value',
  );
  if (shown.length > 0) throw new CommandError(`${file} has what is not a setting: ${shown.join(', ')}.`);
  return { ...saved, ...Object.fromEntries(Object.entries(process.env).filter(([, value]) => value)) };
}

/** One error names all that is missing. */
export function readServingSettings(dir: string): ServingSettings {
  const env = readEnvironment(dir);
  return parseSettings(
    env.S3_BUCKET_URL ? v.intersect([ServingSettings, BucketSettings]) : ServingSettings,
    env,
    `Mend these in ${settingsFile(dir)}, or in the environment:`,
  );
}

const template = `# The shop's settings. An environment variable of the same name wins. docs/settings.md lists them all.
# Put a value in single quotes if it has a # in it.

# Where shoppers reach the shop, such as https://shop.example
PUBLIC_URL=

CASHFREE_CLIENT_ID=
CASHFREE_CLIENT_SECRET=

MSG91_AUTH_KEY=
MSG91_TEMPLATE_ID=
`;

export function ensureSettingsFile(dir: string): void {
  if (!existsSync(settingsFile(dir))) writeFileSync(settingsFile(dir), template, { mode: 0o600 });
}
