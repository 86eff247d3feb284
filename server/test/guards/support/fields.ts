const bare = (schema) => (schema.wrapped ? bare(schema.wrapped) : schema);

/** A schema and all that is piped after it, however deeply. */
const stepsOf = (schema) => (schema.pipe ? schema.pipe.flatMap((step) => stepsOf(step)) : [schema]);

/** What a valibot schema says of one value. */
export function factsOf(wrapped) {
  const schema = bare(wrapped);
  const steps = stepsOf(schema);
  const bound = (type) => steps.find((step) => step.type === type)?.requirement;
  return {
    type: schema.type,
    item: schema.item,
    entries: entriesOf(schema),
    choices: schema.type === 'picklist' ? schema.options : schema.type === 'literal' ? [schema.literal] : [],
    maxChars: bound('max_code_points'),
    maxItems: bound('max_length'),
    min: bound('min_value'),
    max: bound('max_value'),
  };
}

function entriesOf(schema) {
  if (schema.type === 'record')
    return Object.fromEntries(schema.key.options.map((key) => [key, schema.value]));
  return schema.entries ?? {};
}

/** `given` is what a request must also say for the field to be read, as the path and value of its kind. */
function fieldsUnder(schema, path, given?) {
  if (schema.type === 'variant') {
    const kindOf = (option) => [[...path, schema.key], option.entries[schema.key].literal];
    return schema.options.flatMap((option) => fieldsUnder(option, path, kindOf(option)));
  }
  const facts = factsOf(schema);
  const children = facts.item ? [[0, facts.item]] : Object.entries(facts.entries);
  return children.flatMap(([key, child]) => [
    { path: [...path, key], given, ...factsOf(child) },
    ...fieldsUnder(child, [...path, key], given),
  ]);
}

/** Every field that a route reads, each with its path in a sample, such as `body.lines.0.qty`. */
export const fieldsOf = ({ schemas }) =>
  Object.entries(schemas).flatMap(([part, schema]) => (schema ? fieldsUnder(schema, [part]) : []));

export const withField = (sample, { path, given }, value) =>
  withValue(given ? withValue(sample, ...given) : sample, path, value);

export const valueAt = (tree, path) => path.reduce((branch, key) => branch?.[key], tree);

/** A copy with one value replaced. */
export function withValue(tree, [key, ...rest], value) {
  const isBranch = typeof tree === 'object' && tree !== null;
  const copy = typeof key === 'number' ? [...(Array.isArray(tree) ? tree : [])] : { ...(isBranch && tree) };
  copy[key] = rest.length > 0 ? withValue(copy[key], rest, value) : value;
  return copy;
}

/** The path and value of each piece of text in a sample. */
export function textsIn(tree, path = []) {
  if (typeof tree === 'string') return [{ path, value: tree }];
  if (typeof tree !== 'object' || tree === null || Buffer.isBuffer(tree)) return [];
  const keys = Array.isArray(tree) ? [...tree.keys()] : Object.keys(tree);
  return keys.flatMap((key) => textsIn(tree[key], [...path, key]));
}

export const isId = (text: string) => /^[\da-f-]{36}$/.test(text);
