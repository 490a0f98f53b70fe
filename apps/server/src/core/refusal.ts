/** A request that is turned down, with a message for whoever sent it. */
export class Refusal extends Error {
  constructor(
    message: string,
    readonly statusCode = 400,
  ) {
    super(message);
  }
}

/** Maps a batch, so that a refusal names its row, counted from 1. */
export function eachRow<Row, Result>(
  rows: readonly Row[],
  read: (row: Row) => Result,
): Result[] {
  return rows.map((row, index) => {
    try {
      return read(row);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      throw new Refusal(`Row ${index + 1}: ${error.message}`, error.statusCode);
    }
  });
}
