import { addNetworkStateListener, getNetworkStateAsync, type NetworkState, useNetworkState } from 'expo-network';

/** The server may be on the local network, so a connection counts even if the internet can't be reached. */
const isConnected = (state: NetworkState): boolean => state.isConnected !== false;

export const isOnline = async (): Promise<boolean> => isConnected(await getNetworkStateAsync());

export const useOnline = (): boolean => isConnected(useNetworkState());

/** Also on a change of network, since a server at home can be reached only from its own. */
export const onReconnect = (listener: () => void): { remove(): void } =>
  addNetworkStateListener((state) => isConnected(state) && listener());
