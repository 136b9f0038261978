import { Asset } from 'expo-asset';

/** On a phone: a bundled asset as a file. */
export async function assetUri(asset: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(asset).downloadAsync();
  return localUri ?? uri;
}
