import type { FlateStreamHandler } from 'fflate';

import { concatenateBytes } from '../bytes';
import { ArchiveError } from '../errors/archive-error';
import type { ContentChunk } from './byte-source';

interface Decompressor {
  push(bytes: Uint8Array, isFinal: boolean): void;
}

/**
 * fflate inflates all that it is given in one synchronous call, and deflate expands by up to
 * 1,032 times. This size bounds one call's output to about 260 KB.
 */
const INPUT_PIECE_BYTES = 256;
/** About 16 ms of inflating on Hermes. */
const OUTPUT_CHUNK_BYTES = 64 * 1024;

/** Inflates `compressedChunks` into chunks that are small however high the compression ratio. */
export async function* inflateChunks(
  compressedChunks: AsyncIterable<ContentChunk>,
  createDecompressor: (onData: FlateStreamHandler) => Decompressor,
): AsyncGenerator<ContentChunk> {
  let outputPieces: Uint8Array[] = [];
  let outputByteCount = 0;
  let storedByteCount = 0;
  const decompressor = createDecompressor((piece) => {
    outputPieces.push(piece);
    outputByteCount += piece.length;
  });

  function takeChunk(): ContentChunk {
    const chunk = { bytes: concatenateBytes(outputPieces), storedByteCount };
    outputPieces = [];
    outputByteCount = 0;
    storedByteCount = 0;
    return chunk;
  }

  function pushPiece(piece: Uint8Array, isFinal: boolean): void {
    try {
      decompressor.push(piece, isFinal);
    } catch (cause) {
      throw new ArchiveError('containerDamaged', 'Invalid or truncated deflate stream', { cause });
    }
    storedByteCount += piece.length;
  }

  for await (const { bytes } of compressedChunks) {
    for (let offset = 0; offset < bytes.length; offset += INPUT_PIECE_BYTES) {
      pushPiece(bytes.subarray(offset, offset + INPUT_PIECE_BYTES), false);
      if (Math.max(outputByteCount, storedByteCount) >= OUTPUT_CHUNK_BYTES) {
        yield takeChunk();
      }
    }
  }
  pushPiece(new Uint8Array(0), true);
  yield takeChunk();
}
