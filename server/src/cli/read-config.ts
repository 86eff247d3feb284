import * as v from 'valibot';
import type { Config } from '../core/shop';
import { count, parseSettings, webAddress, type Environment } from './parse-settings';

const originMessage = 'must be the shop’s address with no path, such as https://shop.example';
export const Origin = v.pipe(
  webAddress(originMessage),
  v.check((typed) => new URL(typed).href === `${new URL(typed).origin}/`, originMessage),
  v.transform((typed) => new URL(typed).origin),
);

/** What the demo and a live shop both read. */
export const CommonSettings = v.object({
  PUBLIC_URL: v.optional(Origin),
  REQUESTS_PER_MINUTE: count(600),
  CODES_PER_PHONE_HOUR: count(10),
  CODES_PER_PHONE_DAY: count(20),
  CODES_PER_IP_HOUR: count(300),
  CODES_PER_DAY: count(20_000),
  MAP_TILE_URL: v.optional(webAddress('must be an address such as https://tiles.example/{z}/{x}/{y}.png')),
  MAP_TILE_CREDIT: v.optional(v.string(), ''),
});

export function configOf(env: v.InferOutput<typeof CommonSettings>): Omit<Config, 'secret'> {
  return {
    publicUrl: env.PUBLIC_URL,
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

export const readConfig = (env: Environment) => configOf(parseSettings(CommonSettings, env));
