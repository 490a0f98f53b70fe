import type { Instant } from '@jodi/railway/time';
import { readTime } from '@jodi/server';
import { Command, InvalidArgumentError, Option } from 'commander';

const FEEDS = ['slow', 'unreachable', 'refusing'] as const;

/** A stand-in that the dev app uses in place of the server's live feed. */
export type Feed = (typeof FEEDS)[number];

interface Options {
  at: Instant;
  seed?: string;
  feed?: Feed;
  app: boolean;
  appPort: number;
}

function readPort(text: string): number {
  const port = Number(text);
  if (Number.isInteger(port) && port > 0 && port <= 65_535) return port;
  throw new InvalidArgumentError('A port is a number up to 65535.');
}

/**
 * Reads the command line of `npm run dev`.
 *
 * @throws if `--at` is not a time.
 */
export function readOptions(argv: string[], now = Date.now()): Options {
  const { at, ...options } = new Command('npm run dev --')
    .description('Runs the server, the train simulator and the app.')
    .option(
      '--at <time>',
      'start the clock at 23:50, "sunday 07:30", "2027-01-13 18:00" or now',
      '18:00',
    )
    .addOption(
      new Option('--feed <fault>', 'make the live feed fail').choices(FEEDS),
    )
    .option('--seed <text>', 'draw other delays')
    .addOption(
      new Option('--app-port <port>', 'where Expo listens')
        .env('APP_PORT')
        .argParser(readPort)
        .default(8081),
    )
    .option('--no-app', 'run only the server and the simulator')
    .parse(argv)
    .opts<Omit<Options, 'at'> & { at: string }>();

  const namesNoDay = /^\s*\d{1,2}[:.]/.test(at);
  return { ...options, at: readTime(namesNoDay ? `today ${at}` : at, now) };
}
