import { network } from '@jodi/railway/bundled/network';
import { createNetwork } from '@jodi/railway/network';
import { expect, test } from 'vitest';
import { aServer, report } from '../../test/builders';

const aServerWith = (...trainNos) =>
  aServer({
    network: createNetwork({ ...network, trips: trainNos.map(network.trip) }),
  });

test('the control room sees what is running and what has gone silent', async () => {
  const server = await aServerWith('47187', '47188', '47190');
  await server.createKey('tracker', 'rake-12');
  await server.ops('assign', 'rake-12', '47190');
  await report(server, '47187 arrived SC 18:35', '47188 departed JET 18:42');

  expect(await server.ops('status')).toBe(
    [
      'Running: 1',
      'Train  Place     Heard  Delay',
      '47188  left JET  18:42  4 min late',
      '',
      'Silent trains: 2',
      'Train  Place         When',
      '47187  at SC         7 min ago',
      '47190  due from LPI  7 min ago',
      '',
      'Silent trackers: 1',
      'Tracker  Trains  Last fix',
      'rake-12  47190   none',
    ].join('\n'),
  );
});

test('a train that is finished, cancelled or put off is not missed', async () => {
  const server = await aServerWith('47187', '47188', '47190');
  await server.ops('cancel', '47188');
  await server.ops('late', '47190', '30');
  await report(server, '47187 arrived FM 19:08');

  expect(await server.ops('status')).toBe(
    'Running: none\n\nSilent trains: none\n\nSilent trackers: none',
  );
});

test("last night's train is still missed after midnight", async () => {
  const server = await aServerWith('47220');
  await server.setTime('00:10');
  expect((await server.operator('GET', '/status')).body.trains).toMatchObject([
    { serviceDate: '2027-01-12', state: 'unreported' },
  ]);
});
