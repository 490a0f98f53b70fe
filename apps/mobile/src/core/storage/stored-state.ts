import { createStore, type StoreApi } from 'zustand/vanilla';
import { ignoreFailure } from '../failure';
import { oncePer } from '../once-per';
import type { Services } from '../services';
import { storedValue, type StoredFormat } from './stored-value';

/** A stored value for screens to follow. It is undefined until it has loaded. */
interface StoredState<Value> {
  store: StoreApi<Value | undefined>;
  /** Rejects if the first read failed, in which case `store` holds `initial`. */
  loaded: Promise<unknown>;
  /** Rejects, and changes nothing, if `change` throws or storage fails. */
  update: (change: (current: Value) => Value) => Promise<void>;
}

export function defineStoredState<Value>({
  initial,
  ...format
}: StoredFormat<Value> & { initial: Value }): (
  services: Services,
) => StoredState<Value> {
  return oncePer(({ storage }) => {
    const stored = storedValue(storage, format);
    const store = createStore<Value | undefined>(() => undefined);
    const loaded = stored.read();
    let queue: Promise<unknown> = loaded
      .catch(ignoreFailure)
      .then((value) => store.setState(value ?? initial, true));

    // Each change waits its turn and starts from storage, not from memory, so
    // it erases nothing that a slow load or another browser tab holds.
    function update(change: (current: Value) => Value): Promise<void> {
      const done = queue.then(async () => {
        const changed = change((await stored.read()) ?? initial);
        await stored.write(changed);
        store.setState(changed, true);
      });
      queue = Promise.allSettled([done]);
      return done;
    }

    return { store, loaded, update };
  });
}
