import type { Command } from 'commander';
import * as v from 'valibot';
import { formatTable, readDate, type Ops } from '../../../core';
import { KINDS } from '../domain/disruption';
import { disruptionsSchema } from './disruption-routes';
import { readStop } from './typed-stop';

interface Options {
  date?: string;
  until?: string;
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

// A list pasted from a railway notice has commas in it.
const splitList = (words: string[]): string[] =>
  words.join().match(/[^\s,]+/g) ?? words;

export function addDisruptionCommands(program: Command, ops: Ops): void {
  const command = (usage: string, does: string, examples: string[]): Command =>
    program
      .command(usage)
      .description(does)
      .option('--date <date>', 'today, tomorrow, friday or 2027-01-13')
      .option('--until <date>', 'the last day of a range')
      .addHelpText('after', ['\nExamples:', ...examples].join('\n  ops '));

  async function send(
    path: '/disruptions' | '/disruptions/undo',
    trains: string[],
    { date, until }: Options,
    fields: object,
  ): Promise<void> {
    const now = await ops.now();
    const rows = splitList(trains).map((trainNo) => ({
      trainNo,
      serviceDate: date && readDate(date, now),
      until: until && readDate(until, now),
      ...fields,
    }));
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
