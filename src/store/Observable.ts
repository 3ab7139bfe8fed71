import type { StoreApi } from 'zustand/vanilla';

/** The read-only side of a zustand store. */
export type Observable<State> = Omit<StoreApi<State>, 'setState'>;
