import { createStore, type StoreApi } from 'zustand/vanilla';

interface Source {
  subscribe(listener: () => void): unknown;
}

/** A store that is computed again whenever one of its sources changes. */
export function derivedStore<T>(sources: readonly Source[], compute: () => T): StoreApi<T> {
  const store = createStore<T>(compute);
  for (const source of sources) source.subscribe(() => store.setState(compute(), true));
  return store;
}
