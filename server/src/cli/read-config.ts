import * as v from 'valibot';
import type { Config } from '../core/shop';
import { CommandError } from './command-error';

const count = (fallback: number) =>
  v.optional(
    v.pipe(v.string(), v.regex(/^[1-9]\d*$/, 'must be a whole number above 0'), v.transform(Number)),
    String(fallback),
  );

const Environment = v.object({
  REQUESTS_PER_MINUTE: count(600),
  CODES_PER_PHONE_HOUR: count(10),
  CODES_PER_PHONE_DAY: count(20),
  CODES_PER_IP_HOUR: count(300),
  CODES_PER_DAY: count(20_000),
  MAP_TILE_URL: v.optional(
    v.pipe(v.string(), v.url('must be an address such as https://tiles.example/{z}/{x}/{y}.png')),
  ),
  MAP_TILE_CREDIT: v.optional(v.string(), ''),
});

export function readConfig(environment: NodeJS.ProcessEnv): Omit<Config, 'secret'> {
  const result = v.safeParse(Environment, environment);
  if (!result.success) {
    throw new CommandError(
      result.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}.`).join('\n'),
    );
  }
  const env = result.output;
  return {
    requestsPerMinute: env.REQUESTS_PER_MINUTE,
    codeSends: {
      perPhoneHour: env.CODES_PER_PHONE_HOUR,
      perPhoneDay: env.CODES_PER_PHONE_DAY,
      perIpHour: env.CODES_PER_IP_HOUR,
      perDay: env.CODES_PER_DAY,
    },
    mapTiles: env.MAP_TILE_URL ? { url: env.MAP_TILE_URL, credit: env.MAP_TILE_CREDIT } : null,
  };
}
