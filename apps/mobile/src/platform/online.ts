import { getNetworkStateAsync, type NetworkState, useNetworkState } from 'expo-network';

/** The server may be on the local network, so a connection counts even if the internet can't be reached. */
const isConnected = (state: NetworkState): boolean => state.isConnected !== false;

export const isOnline = async (): Promise<boolean> => isConnected(await getNetworkStateAsync());

export const useOnline = (): boolean => isConnected(useNetworkState());
