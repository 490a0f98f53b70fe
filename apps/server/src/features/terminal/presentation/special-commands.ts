import { dateAt, DAY, formatIso, startOfDate } from '@jodi/railway/time';
import type { Command } from 'commander';
import { readTime, type Ops } from '../../../core';
import { formatBoard } from './board-table';
import { addTrainCommand, typedVisit } from './train-command';

type Names = Record<string, string>;

interface SpecialOptions {
  name: Names;
  from: Names;
  to: Names;
  arrival?: string;
  departure?: string;
}

/** Files each of an option's values under the language of its script. */
function addName(name: string, earlier: Names = {}): Names {
  const isTelugu = /\p{Script=Telugu}/u.test(name);
  const isHindi = /\p{Script=Devanagari}/u.test(name);
  const language = isTelugu ? 'te' : isHindi ? 'hi' : 'en';
  const taken = earlier[language];
  if (taken) {
    throw new Error(
      `Put a name of several words in quotes: "${taken} ${name}"`,
    );
  }
  return { ...earlier, [language]: name };
}

export function addSpecialCommands(parent: Command, ops: Ops): void {
  const add = addTrainCommand(parent, 'add')
    .description('add a special train')
    .requiredOption('--name <names...>', 'in up to three scripts', addName)
    .requiredOption('--from <names...>', 'where it starts', addName)
    .requiredOption('--to <names...>', 'where it ends', addName)
    .option('--arrival <time>', 'unless it starts here')
    .option('--departure <time>', 'unless it ends here');
  add.action(async () => {
    const { name, from, to, arrival, departure } = add.opts<SpecialOptions>();
    const now = await ops.now();
    const { date = dateAt(now), ...train } = typedVisit(add, now);
    const midnight = startOfDate(date);
    const arrivesAt = arrival ? readTime(arrival, now, midnight) : undefined;
    // Nearest to the arrival: a halt may cross midnight, but swapped times fail.
    const earliestDeparture = arrivesAt ? arrivesAt - DAY / 2 : midnight;
    const departsAt = departure
      ? readTime(departure, now, earliestDeparture)
      : undefined;

    const rows = await ops.call('POST', '/terminal/specials', {
      ...train,
      trainName: name,
      origin: from,
      destination: to,
      arrival: arrivesAt && formatIso(arrivesAt),
      departure: departsAt && formatIso(departsAt),
    });
    ops.print(formatBoard(rows, now));
  });

  const remove = addTrainCommand(parent, 'remove').description(
    'remove a special that was added by mistake',
  );
  remove.action(async () => {
    const visit = typedVisit(remove, await ops.now());
    const query = new URLSearchParams(visit).toString();
    await ops.call('DELETE', `/terminal/specials?${query}`);
    ops.print(`Removed ${visit.trainNo}.`);
  });
}
