import { AWAITED_FOR } from '@jodi/railway/board';
import { terminalCalls } from '@jodi/railway/bundled/terminal-calls';
import {
  formatIso,
  startOfDate,
  type Instant,
  type ServiceDate,
} from '@jodi/railway/time';
import { Argument, type Command } from 'commander';
import { readTime, type Ops } from '../../../core';
import { formatBoard } from './board-table';
import { addTrainCommand, typedVisit } from './train-command';

const UNDOING = {
  expected: { expectedArrival: null, expectedDeparture: null },
  platform: { platform: null },
  arrived: { arrivedAt: null },
  departed: { departedAt: null },
  cancel: { cancelled: false },
};

/** The other terminals, at which a cancelled train is still listed. */
function otherTerminals(terminal: string, trainNo: string): string[] {
  return terminalCalls
    .filter((call) => call.trainNo === trainNo)
    .map(({ terminalCode }) => terminalCode)
    .filter((code) => code !== terminal.toUpperCase());
}

/**
 * Reads a forecast. A time without a day is in the 24 hours from `AWAITED_FOR`
 * ago, or from the start of `date` if that is later.
 */
function readExpectedTime(
  text: string,
  now: Instant,
  date?: ServiceDate,
): Instant {
  const earliest = Math.max(now - AWAITED_FOR, date ? startOfDate(date) : 0);
  return readTime(text, now, earliest);
}

export function addUpdateCommands(parent: Command, ops: Ops): void {
  /** Sends some changes and typed times, and prints what riders now see. */
  async function send(
    command: Command,
    changes: object,
    times: Record<string, string | undefined> = {},
  ): Promise<void> {
    const now = await ops.now();
    const visit = typedVisit(command, now);
    const update: Record<string, unknown> = { ...visit, ...changes };
    for (const [field, time] of Object.entries(times)) {
      if (time === undefined) continue;
      update[field] = formatIso(
        field.startsWith('expected')
          ? readExpectedTime(time, now, visit.date)
          : readTime(time, now),
      );
    }
    const rows = await ops.call('POST', '/terminal/updates', [update]);
    ops.print(formatBoard(rows, now));
  }

  const expected = addTrainCommand(parent, 'expected')
    .description('say when a train should arrive or leave')
    .option('--arrival <time>', 'a late one pushes the departure')
    .option('--departure <time>');
  expected.action(() => {
    const { arrival, departure } =
      expected.opts<Partial<Record<string, string>>>();
    if (!arrival && !departure) {
      throw new Error('Give --arrival, --departure or both');
    }
    const times = { expectedArrival: arrival, expectedDeparture: departure };
    return send(expected, {}, times);
  });

  const platform = addTrainCommand(parent, 'platform')
    .description("assign or change a train's platform")
    .argument('<platform>', 'such as 4 or 1A');
  platform.action((_terminal, _train, number: string) =>
    send(platform, { platform: number }),
  );

  for (const event of ['arrived', 'departed']) {
    const command = addTrainCommand(parent, event)
      .description(`say that a train has ${event}`)
      .argument('[time]', 'when it did', 'now');
    command.action((_terminal, _train, time: string) =>
      send(command, {}, { [`${event}At`]: time }),
    );
  }

  const cancel = addTrainCommand(parent, 'cancel').description(
    'cancel a train at one terminal',
  );
  cancel.action(async (terminal: string, trainNo: string) => {
    await send(cancel, { cancelled: true });
    for (const code of otherTerminals(terminal, trainNo)) {
      ops.print(`It also calls at ${code}, which is cancelled separately.`);
    }
  });

  const undo = addTrainCommand(parent, 'undo')
    .description('take back one of the commands above')
    .addArgument(
      new Argument('<what>', 'the command').choices(Object.keys(UNDOING)),
    );
  undo.action((_terminal, _train, what: keyof typeof UNDOING) =>
    send(undo, UNDOING[what]),
  );
}
