import { formatClock } from '@jodi/railway/time';
import type { Command } from 'commander';
import * as v from 'valibot';
import { readDate, readTime, type Ops } from '../../../core';
import type { Report, ReportEvent } from '../domain/report';
import { fetchFeedSummary } from './feed-summary';
import { reportSchema } from './report-routes';

interface Options {
  date?: string;
}

const REPORT_EXAMPLES = `
Examples:
  ops report 47188 arrived htcy
  ops report 47188 departed htcy 18:16
  ops report 47220 departed bmt 00:12 --date yesterday`;

const RETRACT_EXAMPLES = `
Example:
  ops retract 47188 departed htcy`;

function describe({ trainNo, event, stationId, at }: Report): string {
  const words = event === 'arrived' ? 'arrived at' : 'departed from';
  return `${trainNo} ${words} ${stationId} at ${formatClock(at)}`;
}

export function addReportCommands(program: Command, ops: Ops): void {
  const callCommand = (name: string): Command =>
    program
      .command(name)
      .argument('<train>', "the train's number")
      .argument('<event>', 'arrived or departed', (text) => text.toLowerCase())
      .argument('<station>', "the station's code", (text) => text.toUpperCase())
      .option('--date <date>', 'the day that its run started');

  callCommand('report')
    .description('say that a commuter train has reached or left a station')
    .argument('[time]', 'when it did', 'now')
    .addHelpText('after', REPORT_EXAMPLES)
    .action(
      async (
        trainNo: string,
        event: ReportEvent,
        stationId: string,
        time: string,
        { date }: Options,
      ) => {
        const now = await ops.now();
        const report = { trainNo, event, stationId, at: readTime(time, now) };
        const serviceDate = date && readDate(date, now);
        await ops.call('POST', '/reports', [
          { ...report, serviceDate, at: new Date(report.at), checkDelay: true },
        ]);
        ops.print(`Reported: ${describe(report)}.`);
        ops.print(await fetchFeedSummary(ops, trainNo, now));
      },
    );

  callCommand('retract')
    .description('take back a mistaken report')
    .addHelpText('after', RETRACT_EXAMPLES)
    .action(
      async (
        trainNo: string,
        event: ReportEvent,
        stationId: string,
        { date }: Options,
      ) => {
        const now = await ops.now();
        const serviceDate = date && readDate(date, now);
        const call = { trainNo, event, stationId, serviceDate };
        const answer = await ops.call('POST', '/reports/retract', call);
        ops.print(`Retracted: ${describe(v.parse(reportSchema, answer))}.`);
        ops.print(await fetchFeedSummary(ops, trainNo, now));
      },
    );
}
