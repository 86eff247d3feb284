import * as v from 'valibot';
import { CommandError } from './command-error';

export type Environment = Record<string, string | undefined>;

export const count = (fallback: number, least: 0 | 1 = 1) => {
  const message = `must be a whole number, ${least} or more`;
  return v.optional(
    v.pipe(v.string(), v.regex(/^\d+$/, message), v.transform(Number), v.minValue(least, message)),
    String(fallback),
  );
};

export const webAddress = (message: string) =>
  v.pipe(
    v.string(),
    v.check((typed) => /^https?:\/\//.test(typed) && URL.canParse(typed), message),
  );

/** The schema's settings, or an error that names every one that is missing or wrong. It never repeats a value. */
export function parseSettings<Schema extends v.GenericSchema>(
  schema: Schema,
  env: Environment,
  heading?: string,
): v.InferOutput<Schema> {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const result = v.safeParse(schema, given, { abortPipeEarly: true, message: 'is missing' });
  if (result.success) return result.output;
  const problems = result.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}.`);
  throw new CommandError([heading ?? [], problems].flat().join('\n'));
}
