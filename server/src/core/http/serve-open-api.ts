import { demoRoutes, Download, routes, type Route } from '@home-saree/domain/contract';
import { toJsonSchema } from '@valibot/to-json-schema';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { version } from '../../../../package.json';
import type { Config } from '../shop';

const RefusalBody = v.object({ error: v.object({ code: v.string(), message: v.string() }) });
const file = { type: 'string', contentMediaType: 'application/octet-stream' };

/** Checks that are code, such as whether a date exists, have no JSON Schema and are left out. */
function schemaOf(schema: v.GenericSchema, typeMode: 'input' | 'output') {
  const { $schema, ...rest } = toJsonSchema(schema, {
    target: 'draft-2020-12',
    typeMode,
    errorMode: 'ignore',
  });
  return rest;
}
const json = (schema: object) => ({ 'application/json': { schema } });

function parametersOf(method: string, path: string, route: Route) {
  const query = route.query && schemaOf(route.query, 'input');
  const takesKey = method !== 'GET' && route.access !== 'public' && !route.upload;
  return [
    ...[...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
      name,
      in: 'path',
      required: true,
      schema: { type: 'string' },
    })),
    ...Object.entries(query?.properties ?? {}).map(([name, schema]) => ({
      name,
      in: 'query',
      required: query?.required?.includes(name) ?? false,
      schema,
    })),
    ...(takesKey
      ? [{ name: 'Idempotency-Key', in: 'header', schema: { type: 'string', maxLength: 200 } }]
      : []),
  ];
}

function requestBodyOf({ upload, body }: Route) {
  const form = { type: 'object', properties: { file }, required: ['file'] };
  if (upload) return { required: true, content: { 'multipart/form-data': { schema: form } } };
  return body && { required: !v.is(body, {}), content: json(schemaOf(body, 'input')) };
}

function operationOf(method: string, path: string, route: Route) {
  const content =
    route.reply === Download
      ? { 'application/octet-stream': { schema: file } }
      : json(schemaOf(route.reply, 'output'));
  return {
    tags: [path.split('/')[1]],
    description: route.access === 'public' ? 'Needs no token.' : `For: ${route.access.join(', ')}.`,
    security: route.access === 'public' ? [] : [{ token: [] }],
    parameters: parametersOf(method, path, route),
    requestBody: requestBodyOf(route),
    responses: {
      200: { description: 'Done.', content },
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

function describeApi({ demo, publicUrl }: Config) {
  const paths: Record<string, Record<string, unknown>> = {};
  for (const [key, route] of Object.entries<Route>(routes)) {
    if (!demo && key in demoRoutes) continue;
    const [method = '', path = ''] = key.split(' ');
    (paths[path.replace(/:(\w+)/g, '{$1}')] ??= {})[method.toLowerCase()] = operationOf(method, path, route);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Home Saree', version },
    servers: [{ url: publicUrl ?? '/' }],
    paths,
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      responses: { Refusal: { description: 'Refused.', content: json(schemaOf(RefusalBody, 'output')) } },
    },
  };
}

/** Made from the route table, so it cannot fall behind it. */
export function serveOpenApi(app: FastifyInstance, config: Config): void {
  let document: string | undefined;
  app.get('/openapi.json', (_request, reply) =>
    reply.type('application/json').send((document ??= JSON.stringify(describeApi(config)))),
  );
}
