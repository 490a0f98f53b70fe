import type { Command } from 'commander';
import * as v from 'valibot';
import { formatTable, type Ops } from '../../../core';
import { KINDS } from '../domain/disruption';
import { disruptionsSchema } from './disruption-routes';
import {
  rangeCommand,
  readRanges,
  splitList,
  type RangeOptions,
} from './run-ranges';
import { readStop } from './typed-stop';

interface Options extends RangeOptions {
  only?: string;
}

function tabulate(answer: unknown, heading: string): string {
  const rows = v
    .parse(disruptionsSchema, answer)
    .map((row) => [row.trainNo, row.serviceDate, row.summary]);
  return rows.length > 0
    ? formatTable(['Train', 'Date', heading], rows)
    : 'There are no disruptions.';
}

export function addDisruptionCommands(program: Command, ops: Ops): void {
  const command = rangeCommand.bind(undefined, program);

  async function send(
    path: '/disruptions' | '/disruptions/undo',
    trains: string[],
    options: Options,
    fields: object,
  ): Promise<void> {
    const ranges = readRanges(trains, options, await ops.now());
    const rows = ranges.map((range) => ({ ...range, ...fields }));
    const heading = path === '/disruptions' ? 'Announced' : 'Undone';
    ops.print(tabulate(await ops.call('POST', path, rows), heading));
  }

  command('cancel <trains...>', 'cancel commuter trains', [
    'cancel 47188',
    'cancel 47188, 47190 --date tomorrow --until sunday',
  ]).action((trains: string[], options: Options) =>
    send('/disruptions', trains, options, { kind: 'cancelled' }),
  );

  command('end <train> <station>', 'end a train short, at a station', [
    'end 47188 sc',
  ]).action((train: string, stationId: string, options: Options) =>
    send('/disruptions', [train], options, { kind: 'ends-at', stationId }),
  );

  command('start <train> <station>', 'start a train further on', [
    'start 47188 bmt --date tomorrow',
  ]).action((train: string, stationId: string, options: Options) =>
    send('/disruptions', [train], options, { kind: 'starts-at', stationId }),
  );

  command('late <train> <minutes>', 'announce that a train will start late', [
    'late 47188 25',
  ]).action((train: string, minutes: string, options: Options) =>
    send('/disruptions', [train], options, {
      kind: 'late-start',
      delayMin: Number(minutes),
    }),
  );

  command('special <train> <stops...>', 'add a train to the timetable', [
    'special 07001 lpi=23:30 htcy=23:42 bmt=23:55-23:57 sc=00:15 --date sat',
  ]).action((train: string, stops: string[], options: Options) =>
    send('/disruptions', [train], options, {
      kind: 'special',
      stops: splitList(stops).map(readStop),
    }),
  );

  command('undo <trains...>', "take back trains' disruptions", [
    'undo 47188 --date tomorrow --until sunday',
    'undo 47188 --only late-start',
  ])
    .option('--only <kind>', KINDS.join(', '), (text) => text.toLowerCase())
    .action((trains: string[], options: Options) =>
      send('/disruptions/undo', trains, options, { kind: options.only }),
    );

  program
    .command('disruptions')
    .description('list the disruptions of commuter trains')
    .action(async () => {
      ops.print(tabulate(await ops.call('GET', '/disruptions'), 'Disruption'));
    });
}
