import { expect, test } from 'vitest';
import { aSharedServer } from '../../test/builders';
import { features } from '../../wiring';

const server = await aSharedServer();
const { paths } = (await server.operator('GET', '/openapi.json')).body;

test('every operator route is described', () => {
  const routes = features.flatMap(({ operatorRoutes = [] }) => operatorRoutes);
  for (const { method, path, summary } of routes) {
    const described = paths[path.replaceAll(/:(\w+)/g, '{$1}')];
    expect(described[method.toLowerCase()]).toMatchObject({ summary });
  }
});

test('a body is described by the schema that checks it', () => {
  const { content } = paths['/reports'].post.requestBody;
  expect(content['application/json'].schema).toMatchObject({
    maxItems: 1000,
    items: {
      required: ['trainNo', 'stationId', 'event', 'at'],
      properties: { event: { enum: ['arrived', 'departed'] } },
    },
  });
});
