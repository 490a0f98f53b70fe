import type { Instant } from '@jodi/railway/time';
import { serviceDateSchema } from '@jodi/railway/wire';
import type { Command } from 'commander';
import * as v from 'valibot';
import { readDate, trainNoSchema } from '../../../core';
import type { RunRange } from '../domain/run-range';

/** How a request's row names a range of runs. */
export const runRangeFields = {
  trainNo: trainNoSchema,
  serviceDate: v.optional(serviceDateSchema),
  until: v.optional(serviceDateSchema),
};

export interface RangeOptions {
  date?: string;
  until?: string;
}

/** Adds a command that acts on trains for a date or a range of dates. */
export function rangeCommand(
  program: Command,
  usage: string,
  does: string,
  examples: string[],
): Command {
  return program
    .command(usage)
    .description(does)
    .option('--date <date>', 'today, tomorrow, friday or 2027-01-13')
    .option('--until <date>', 'the last day of a range')
    .addHelpText('after', ['\nExamples:', ...examples].join('\n  ops '));
}

/** A list pasted from a railway notice has commas in it. */
export const splitList = (words: string[]): string[] =>
  words.join().match(/[^\s,]+/g) ?? words;

/** The runs that such a command's words name. */
export function readRanges(
  trains: string[],
  { date, until }: RangeOptions,
  now: Instant,
): RunRange[] {
  const serviceDate = date === undefined ? undefined : readDate(date, now);
  return splitList(trains).map((trainNo) => ({
    trainNo,
    serviceDate,
    until: until && readDate(until, now, serviceDate),
  }));
}
