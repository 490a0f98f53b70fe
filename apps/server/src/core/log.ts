/** Writes one line for the operator. Nothing about a rider may go in it. */
export type Log = (line: string) => void;

/** The cause of an error in one line. */
export function reasonOf(error: unknown): string {
  // A host with several addresses fails with one error for each.
  if (error instanceof AggregateError) return reasonOf(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}
