import * as v from 'valibot';

/** The rows that fit a schema, so that one bad row spoils no other. */
export function validRows<Row>(
  schema: v.GenericSchema<unknown, Row>,
  rows: readonly unknown[],
): Row[] {
  return rows.flatMap((row) => {
    const parsed = v.safeParse(schema, row);
    return parsed.success ? [parsed.output] : [];
  });
}
