import { create } from 'zustand';

/** `isConnected` is true while the server pushes changes. */
export const useLiveUpdateStore = create(() => ({ isConnected: false }));
