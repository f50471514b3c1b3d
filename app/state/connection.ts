import { proxy, useSnapshot } from 'valtio';

export const connection = proxy({ isOnline: true, isServerReachable: true, isChannelDown: false });

/** True while writes are disabled and screens show cached data. */
export function useIsReadOnly(): boolean {
  const { isOnline, isServerReachable } = useSnapshot(connection);
  return !isOnline || !isServerReachable;
}
