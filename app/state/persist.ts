import { subscribe } from 'valtio';
import type { KeyValueStorage } from '../device.ts';

/** Loads a valtio proxy from storage, then stores every change. */
export async function persistState(
  state: object,
  storage: KeyValueStorage,
  key: string,
): Promise<void> {
  const stored = await storage.getItem(key);
  if (stored) Object.assign(state, JSON.parse(stored));
  subscribe(state, () => void storage.setItem(key, JSON.stringify(state)));
}
