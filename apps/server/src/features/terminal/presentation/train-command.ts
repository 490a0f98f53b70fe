import type { Instant, ServiceDate } from '@jodi/railway/time';
import type { Command } from 'commander';
import { readDate } from '../../../core';

/** Adds a command that speaks of one train at one terminal. */
export function addTrainCommand(parent: Command, name: string): Command {
  return parent
    .command(name)
    .argument('<terminal>', 'SC, HYB or KCG')
    .argument('<train>', "the train's number")
    .option('--date <date>', 'the day that it is scheduled there');
}

/** The visit that such a command was given. The server checks it. */
export function typedVisit(
  command: Command,
  now: Instant,
): { terminalCode: string; trainNo: string; date?: ServiceDate } {
  const [terminalCode = '', trainNo = ''] = command.args;
  const { date } = command.opts<{ date?: string }>();
  return { terminalCode, trainNo, ...(date && { date: readDate(date, now) }) };
}
