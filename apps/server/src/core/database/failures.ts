import pg from 'pg';
import { Refusal } from '../refusal';

// SQLSTATE classes: connection, rolled back, out of resources, shutting down.
const TEMPORARY = /^(08|40|53|57)/;
const BAD_DATA = /^22/;

// The driver gives these no code.
const CONNECTION_LOST =
  /^(Connection terminated|timeout e|Client .* queryable)/;

export function databaseUnavailable(): Refusal {
  return new Refusal('The database is unavailable. Send this again.', 503);
}

export function liveDataUnavailable(): Refusal {
  return new Refusal('Live data is unavailable', 503);
}

/** What to tell a caller about an error, if it came from the database. */
export function databaseRefusal(error: Error): Refusal | undefined {
  if (!(error instanceof pg.DatabaseError)) {
    const isLost =
      error instanceof AggregateError ||
      'syscall' in error ||
      CONNECTION_LOST.test(error.message);
    return isLost ? databaseUnavailable() : undefined;
  }

  const { code = '', message } = error;
  if (TEMPORARY.test(code)) return databaseUnavailable();
  return BAD_DATA.test(code)
    ? new Refusal(`A value cannot be stored: ${message}`)
    : undefined;
}
