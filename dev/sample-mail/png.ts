import { Buffer } from 'node:buffer';
import { deflateSync } from 'node:zlib';

import { buf as computeCrc32 } from 'crc-32';

import { Random } from './random';

type Color = readonly [red: number, green: number, blue: number];
type Palette = readonly [sky: Color, horizon: Color, ground: Color];

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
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

function encodePng(width: number, height: number, getColor: (x: number, y: number) => Color) {
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, BIT_DEPTH, TRUECOLOR, 0, 0, 0]);
  header.writeUInt32BE(width, 0);
  header.writeUInt32BE(height, 4);
  // Each row starts with a filter type byte, which stays 0.
  const rowLength = 1 + width * 3;
  const pixels = new Uint8ClampedArray(rowLength * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) pixels.set(getColor(x, y), y * rowLength + 1 + x * 3);
  }
  const chunks = [
    encodeChunk('IHDR', header),
    encodeChunk('IDAT', deflateSync(new Uint8Array(pixels.buffer), { level: 1 })),
    encodeChunk('IEND', Buffer.alloc(0)),
  ];
  return new Uint8Array(Buffer.concat([SIGNATURE, ...chunks]));
}

function mixColors(start: Color, end: Color, fraction: number): Color {
  const weight = Math.min(1, Math.max(0, fraction));
  const mixChannel = (index: 0 | 1 | 2) => start[index] + (end[index] - start[index]) * weight;
  return [mixChannel(0), mixChannel(1), mixChannel(2)];
}

function createRidgeHeights(random: Random, width: number, baseHeight: number): number[] {
  const phase = random.nextFloat() * 100;
  return Array.from({ length: width }, (_, x) => {
    const angle = (x / width) * 6 + phase;
    const wave = Math.sin(angle) + Math.sin(angle * 2.3) * 0.4 + Math.sin(angle * 5.1) * 0.12;
    return baseHeight * (1 + wave * 0.08);
  });
}

export interface LandscapeOptions {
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
  const sunX = width * (0.2 + random.nextFloat() * 0.6);
  const ridges = Array.from({ length: RIDGE_COUNT }, (_, index) => ({
    heights: createRidgeHeights(random, width, height * (0.52 + index * 0.11)),
    color: mixColors(horizon, ground, (index + 1) / RIDGE_COUNT),
  }));

  return encodePng(width, height, (x, y) => {
    const sunCoverage = height * 0.1 - Math.hypot(x - sunX, y - height * 0.3);
    let color = mixColors(mixColors(sky, horizon, y / (height * 0.55)), SUN_COLOR, sunCoverage);
    for (const ridge of ridges) color = mixColors(color, ridge.color, y - (ridge.heights[x] ?? 0));
    if (!hasNoise) return color;
    const addNoise = (channel: number) => channel + random.nextInteger(-6, 6);
    return [addNoise(color[0]), addNoise(color[1]), addNoise(color[2])];
  });
}
