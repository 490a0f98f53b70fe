import { formatClock, minutesBetween, type Instant } from '@jodi/railway/time';
import type { Command } from 'commander';
import * as v from 'valibot';
import { formatTable, type Ops } from '../../../core';
import { describeDelay } from '../../commuter';
import type { TrainStatus } from '../domain/train-status';
import { statusSchema } from './status-route';

const PLACES = { standing: 'at', departed: 'left', unreported: 'due from' };

function section(title: string, headings: string[], rows: string[][]): string {
  return rows.length > 0
    ? `${title}: ${rows.length}\n${formatTable(headings, rows)}`
    : `${title}: none`;
}

function describe(status: v.InferOutput<typeof statusSchema>): string {
  const ago = (at: Instant): string =>
    `${minutesBetween(at, status.now)} min ago`;
  const cellsOf = ({ trainNo, state, stationId }: TrainStatus): string[] => [
    trainNo,
    `${PLACES[state]} ${stationId}`,
  ];

  const running = status.trains
    .filter(({ isSilent }) => !isSilent)
    .map((train) => [
      ...cellsOf(train),
      formatClock(train.at),
      describeDelay(train.delayMin ?? 0),
    ]);
  const silent = status.trains
    .filter(({ isSilent }) => isSilent)
    .map((train) => [...cellsOf(train), ago(train.at)]);
  const trackers = status.silentTrackers.map(
    ({ name, trainNos, lastFixAt }) => [
      name,
      trainNos.join(' '),
      lastFixAt ? ago(lastFixAt) : 'none',
    ],
  );

  return [
    section('Running', ['Train', 'Place', 'Heard', 'Delay'], running),
    section('Silent trains', ['Train', 'Place', 'When'], silent),
    section('Silent trackers', ['Tracker', 'Trains', 'Last fix'], trackers),
  ].join('\n\n');
}

export function addStatusCommand(program: Command, ops: Ops): void {
  program
    .command('status')
    .description('list what is running, and what has gone silent')
    .action(async () => {
      const answer = await ops.call('GET', '/status');
      ops.print(describe(v.parse(statusSchema, answer)));
    });
}
