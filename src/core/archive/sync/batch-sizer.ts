const MIN_BATCH_BYTES = 1024 * 1024;
/** At most three batches are in memory: two of one mailbox and the first of the next. */
const MAX_BATCH_BYTES = 16 * 1024 * 1024;
const TARGET_DURATION_MS = 1000;

/**
 * Sizes a batch of bodies to about a second of download. Each batch costs a round trip, but shows
 * no progress until it is complete, and is lost if the run is cancelled before that.
 */
export class BatchSizer {
  maxBytes = MIN_BATCH_BYTES;

  recordDownload(byteCount: number, durationMs: number): void {
    const targetBytes = (byteCount * TARGET_DURATION_MS) / Math.max(durationMs, 1);
    // A small batch is mostly latency, so only a slow one shows that the limit is too high.
    if (targetBytes > this.maxBytes || durationMs > TARGET_DURATION_MS) {
      this.maxBytes = Math.min(Math.max(targetBytes, MIN_BATCH_BYTES), MAX_BATCH_BYTES);
    }
  }
}
