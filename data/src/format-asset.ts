function block(open: string, lines: string[], close: string): string {
  return `${open}\n${lines.join(',\n')}\n${close}`;
}

function formatRecords(value: unknown): string {
  if (!Array.isArray(value)) return JSON.stringify(value);
  const records = value.map((record) => JSON.stringify(record));
  return block('[', records, ']');
}

/** JSON with one record a line, so that a diff shows just what changed. */
export function formatAsset(asset: object): string {
  if (Array.isArray(asset)) return `${formatRecords(asset)}\n`;
  const fields = Object.entries(asset).map(
    ([name, value]) => `${JSON.stringify(name)}:${formatRecords(value)}`,
  );
  return `${block('{', fields, '}')}\n`;
}
