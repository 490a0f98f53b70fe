interface Memory<Key, Value> {
  get: (key: Key) => Value | undefined;
  set: (key: Key, value: Value) => unknown;
}

function remembering<Key, Value>(
  built: Memory<Key, Value>,
  build: (key: Key) => Value,
): (key: Key) => Value {
  return (key) => {
    const value = built.get(key) ?? build(key);
    built.set(key, value);
    return value;
  };
}

/** Builds a value once for each object that asks, and forgets it with it. */
export function oncePer<Owner extends object, Value>(
  build: (owner: Owner) => Value,
): (owner: Owner) => Value {
  return remembering(new WeakMap<Owner, Value>(), build);
}

/** Builds a value once for each key. */
export function oncePerKey<Value>(
  build: (key: string) => Value,
): (key: string) => Value {
  return remembering(new Map<string, Value>(), build);
}
