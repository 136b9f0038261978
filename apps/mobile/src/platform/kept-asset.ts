import { Asset } from 'expo-asset';

/** In a browser: fetches a bundled asset when first asked, and keeps it. A fetch that fails is made again. */
export function keptAsset(asset: number, priority?: RequestPriority): () => Promise<Blob> {
  let kept: Promise<Blob> | undefined;
  async function load(): Promise<Blob> {
    try {
      const response = await fetch(Asset.fromModule(asset).uri, { priority });
      if (!response.ok) throw new Error(`HTTP ${response.status}`);
      return await response.blob();
    } catch (error) {
      kept = undefined;
      throw error;
    }
  }
  return () => (kept ??= load());
}
