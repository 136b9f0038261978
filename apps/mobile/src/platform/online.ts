import { getNetworkStateAsync, type NetworkState, useNetworkState } from 'expo-network';
import { toast } from '@/ui';
import * as strings from '@/ui/strings';

/** The server may be on the local network, so a connection counts even if the internet can't be reached. */
const isConnected = (state: NetworkState): boolean => state.isConnected !== false;

export const isOnline = async (): Promise<boolean> => isConnected(await getNetworkStateAsync());

export const useOnline = (): boolean => isConnected(useNetworkState());

/** For an action that needs a connection: says "Offline" and gives false when there is none. */
export async function requireOnline(): Promise<boolean> {
  const online = await isOnline();
  if (!online) toast(strings.common.offline);
  return online;
}
