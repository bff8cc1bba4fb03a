import { createLandscapePng } from './png';

export function getRemoteImageUrl(seed: number): string {
  return `https://images.example.com/landscape-${seed}.png`;
}

/** Returns the PNG behind an image URL in the sample mail, or null for any other URL. */
export function createRemoteImage(url: string): Uint8Array | null {
  const seed = Number(/(\d+)\.png$/.exec(url)?.[1]);
  if (url !== getRemoteImageUrl(seed)) return null;
  return createLandscapePng({ seed, width: 900, height: 420 });
}
