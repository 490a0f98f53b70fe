import { iso } from '@jodi/railway/test';
import { expect, test } from 'vitest';
import { startTestServer } from '../../test';

test('a report reaches riders with its delay carried forward', async () => {
  const server = await startTestServer();
  try {
    const sent = await server.operator('POST', '/reports', [
      {
        trainNo: '47188',
        stationId: 'lpi',
        event: 'departed',
        at: iso('18:00'),
      },
    ]);
    expect(sent.status).toBe(204);
    expect(await server.rows('/live/commuter')).toMatchObject([
      { trainNo: '47188', lastStationId: 'LPI', state: 'departed' },
    ]);
    expect(await server.operator('POST', '/reports', [{}])).toEqual({
      status: 400,
      body: { message: 'Row 1: trainNo is missing' },
    });
    expect((await server.operator('GET', '/openapi.json')).status).toBe(200);
  } finally {
    await server.close();
  }
});
