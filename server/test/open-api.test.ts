import { routes } from '@home-saree/domain/contract';
import { expect, test } from 'vitest';
import { testShop } from './support/test-shop';

test('/openapi.json describes every route of the table', async () => {
  const { paths } = await (await testShop()).anyone.get('/openapi.json');
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)}/g, ':$1')}`),
  );
  expect(described.sort()).toEqual(Object.keys(routes).sort());

  const { requestBody, responses, security } = paths['/orders'].post;
  expect(security).toEqual([{ token: [] }]);
  expect(requestBody.content['application/json'].schema.required).toContain('expectedTotalPaise');
  expect(responses[200].content['application/json'].schema.properties.totalPaise).toEqual({ type: 'number' });
  expect(paths['/sarees'].get.parameters).toContainEqual(
    expect.objectContaining({ name: 'fabric', in: 'query', required: false }),
  );
  expect(paths['/sarees/{id}/images'].post.requestBody.content).toHaveProperty('multipart/form-data');
  expect(paths['/health'].get.security).toEqual([]);
});
