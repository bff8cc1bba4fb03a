import { Buffer } from 'node:buffer';
import { deflateSync } from 'node:zlib';

import { buf as computeCrc32 } from 'crc-32';

import { Random } from './random';

type Color = readonly [red: number, green: number, blue: number];
type Palette = readonly [sky: Color, horizon: Color, ground: Color];

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const NO_FILTER = Uint8Array.of(0);
const BIT_DEPTH = 8;
const TRUECOLOR = 2;
const RIDGE_COUNT = 4;
const SUN_COLOR: Color = [255, 248, 226];
// prettier-ignore
const PALETTES: Palette[] = [
  [[126, 172, 196], [250, 226, 190], [22, 66, 62]],
  [[86, 84, 140], [250, 182, 142], [44, 34, 70]],
  [[168, 204, 206], [244, 240, 216], [48, 84, 48]],
  [[232, 170, 128], [252, 232, 188], [104, 50, 40]],
];

function encodeChunk(type: string, data: Buffer): Buffer {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeInt32BE(computeCrc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

function encodePng(width: number, height: number, rows: Uint8Array[]): Uint8Array {
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, BIT_DEPTH, TRUECOLOR, 0, 0, 0]);
  header.writeUInt32BE(width, 0);
  header.writeUInt32BE(height, 4);
  const pixels = Buffer.concat(rows.flatMap((row) => [NO_FILTER, row]));
  const chunks = [
    encodeChunk('IHDR', header),
    encodeChunk('IDAT', deflateSync(pixels, { level: 1 })),
    encodeChunk('IEND', Buffer.alloc(0)),
  ];
  return new Uint8Array(Buffer.concat([SIGNATURE, ...chunks]));
}

/** `fraction` is clamped to [0, 1]. */
function mixColors(start: Color, end: Color, fraction: number): Color {
  if (fraction <= 0) return start;
  if (fraction >= 1) return end;
  return [
    start[0] + (end[0] - start[0]) * fraction,
    start[1] + (end[1] - start[1]) * fraction,
    start[2] + (end[2] - start[2]) * fraction,
  ];
}

function createRidgeHeights(random: Random, width: number, baseHeight: number): number[] {
  const phase = random.nextFloat() * 100;
  return Array.from({ length: width }, (_, x) => {
    const angle = (x / width) * 6 + phase;
    const wave = Math.sin(angle) + Math.sin(angle * 2.3) * 0.4 + Math.sin(angle * 5.1) * 0.12;
    return baseHeight * (1 + wave * 0.08);
  });
}

interface LandscapeOptions {
  seed: number;
  width: number;
  height: number;
  /** Noise defeats compression, which gives the file the size of a photograph. */
  hasNoise?: boolean;
}

/** Draws hills under a low sun. */
export function createLandscapePng({
  seed,
  width,
  height,
  hasNoise,
}: LandscapeOptions): Uint8Array {
  const random = new Random(seed);
  const [sky, horizon, ground] = random.pickItem(PALETTES);
  const noiseAmplitude = hasNoise ? 12 : 0;
  const sunX = width * (0.2 + random.nextFloat() * 0.6);
  const ridges = Array.from({ length: RIDGE_COUNT }, (_, index) => ({
    heights: createRidgeHeights(random, width, height * (0.52 + index * 0.11)),
    color: mixColors(horizon, ground, (index + 1) / RIDGE_COUNT),
  }));

  const rows = Array.from({ length: height }, (_, y) => {
    const row = new Uint8Array(width * 3);
    const skyColor = mixColors(sky, horizon, y / (height * 0.55));
    for (let x = 0; x < width; x++) {
      const sunDistance = ((x - sunX) ** 2 + (y - height * 0.3) ** 2) ** 0.5;
      let color = mixColors(skyColor, SUN_COLOR, height * 0.1 - sunDistance);
      for (const ridge of ridges)
        color = mixColors(color, ridge.color, y - (ridge.heights[x] ?? 0));
      row[x * 3] = color[0] - random.nextFloat() * noiseAmplitude;
      row[x * 3 + 1] = color[1] - random.nextFloat() * noiseAmplitude;
      row[x * 3 + 2] = color[2] - random.nextFloat() * noiseAmplitude;
    }
    return row;
  });
  return encodePng(width, height, rows);
}
