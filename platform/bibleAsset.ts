import { Asset } from 'expo-asset';

/** Returns a readable URI of the bundled Bible database, which `npm ci` builds. */
export async function loadBibleAssetUri(): Promise<string> {
  const [{ localUri }] = await Asset.loadAsync(require('@/assets/bible/world-english-bible-1.db'));
  if (!localUri) throw new Error('The Bible asset has no localUri after loading');
  return localUri;
}
