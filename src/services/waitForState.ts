import type { StoreApi } from 'zustand/vanilla';

/** Resolves as soon as the state of `store` satisfies `isExpected`. */
export function waitForState<State>(
  store: StoreApi<State>,
  isExpected: (state: State) => boolean,
): Promise<void> {
  return new Promise(resolve => {
    if (isExpected(store.getState())) {
      resolve();
      return;
    }
    const unsubscribe = store.subscribe(state => {
      if (isExpected(state)) {
        unsubscribe();
        resolve();
      }
    });
  });
}
