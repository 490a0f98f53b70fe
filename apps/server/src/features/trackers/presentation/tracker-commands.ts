import { dateAt, formatClock } from '@jodi/railway/time';
import type { Command } from 'commander';
import * as v from 'valibot';
import { formatTable, readDate, type Ops } from '../../../core';
import { readRanges, rangeCommand, type RangeOptions } from '../../commuter';
import { trackersSchema } from './tracker-routes';

export function addTrackerCommands(program: Command, ops: Ops): void {
  async function list(date = 'today', only?: string): Promise<void> {
    const serviceDate = readDate(date, await ops.now());
    const answer = await ops.call(
      'GET',
      `/trackers?serviceDate=${serviceDate}`,
    );
    const rows = v
      .parse(trackersSchema, answer)
      .filter(({ name }) => !only || name.toLowerCase() === only.toLowerCase())
      .map(({ name, lastFixAt, trainNos }) => {
        const at = lastFixAt && Date.parse(lastFixAt);
        const lastFix = at ? `${dateAt(at)} ${formatClock(at)}` : 'none';
        return [name, lastFix, trainNos.join(' ')];
      });
    ops.print(
      rows.length > 0
        ? formatTable(['Tracker', 'Last fix', `Trains on ${serviceDate}`], rows)
        : 'There are no trackers. Make one with: ops key create NAME --role tracker',
    );
  }

  rangeCommand(
    program,
    'assign <tracker> <trains...>',
    'give a tracker the trains that its rake works',
    [
      'assign rake-12 47188 47167',
      'assign rake-12 47188, 47167 --date tomorrow --until sunday',
    ],
  ).action(async (tracker: string, trains: string[], options: RangeOptions) => {
    const ranges = readRanges(trains, options, await ops.now());
    await ops.call(
      'POST',
      '/assignments',
      ranges.map((range) => ({ tracker, ...range })),
    );
    await list(options.date, tracker);
  });

  rangeCommand(
    program,
    'unassign <trains...>',
    'take trains from their trackers',
    ['unassign 47167 --date tomorrow'],
  ).action(async (trains: string[], options: RangeOptions) => {
    const ranges = readRanges(trains, options, await ops.now());
    await ops.call('POST', '/assignments/undo', ranges);
    ops.print(`Unassigned ${ranges.map(({ trainNo }) => trainNo).join(', ')}.`);
  });

  program
    .command('trackers')
    .description('list the trackers, with their trains and last fixes')
    .option('--date <date>', 'today, tomorrow, friday or 2027-01-13')
    .action(({ date }: RangeOptions) => list(date));
}
