import * as v from 'valibot';
import { Refusal } from '../refusal';

const kinds: Record<string, string> = {
  string: 'text',
  number: 'a number',
  union: 'a number',
  boolean: 'true or false',
  array: 'a list',
  object: 'a JSON object',
};

/** For schemas that have no message of their own. It never repeats the input. */
function problemOf(issue: v.BaseIssue<unknown>): string {
  if (issue.input === undefined) return 'is required';
  if (issue.type === 'picklist')
    return `must be one of ${issue.expected?.replace(/[()"]/g, '').replaceAll(' |', ',')}`;
  return issue.type in kinds ? `must be ${kinds[issue.type]}` : 'is not valid';
}

export function validate<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): v.InferOutput<Schema> {
  // valibot would take a list for an object with no fields.
  const result = v.safeParse(schema, Array.isArray(input) ? null : input, {
    abortEarly: true,
    message: problemOf,
  });
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new Refusal('invalid', { field: v.getDotPath(issue) ?? 'The request', problem: issue.message });
}
