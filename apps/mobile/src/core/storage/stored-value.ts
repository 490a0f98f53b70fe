import * as v from 'valibot';
import { failWith } from '../failure';

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, text: string) => Promise<void>;
}

/** One value on the device. Both calls reject with a `storage` failure. */
export interface StoredValue<Value> {
  read: () => Promise<Value | undefined>;
  write: (value: Value) => Promise<void>;
}

export interface StoredFormat<Value> {
  name: string;
  version: number;
  schema: v.GenericSchema<unknown, Value>;
}

/** Keeps a value as JSON, beside the version of its format. */
export function storedValue<Value>(
  storage: KeyValueStorage,
  { name, version, schema }: StoredFormat<Value>,
): StoredValue<Value> {
  const key = `jodi-rail/${name}`;
  const textSchema = v.pipe(
    v.string(),
    v.parseJson(),
    v.object({ version: v.literal(version), data: schema }),
  );

  async function read(): Promise<Value | undefined> {
    const text = await storage.getItem(key);
    if (text === null) return undefined;
    const parsed = v.safeParse(textSchema, text);
    if (parsed.success) return parsed.output.data;

    // Set aside, or the next write would destroy what might yet be recovered.
    await storage.setItem(`${key}.unreadable`, text);
    return undefined;
  }

  return {
    read: () => read().catch(failWith('storage')),
    write: (data) =>
      storage
        .setItem(key, JSON.stringify({ version, data }))
        .catch(failWith('storage')),
  };
}
