import { BatchSizer } from './batch-sizer';

const MEGABYTE = 1024 * 1024;

function getLimitAfter(...downloads) {
  const sizer = new BatchSizer();
  for (const [megabytes, durationMs] of downloads) {
    sizer.recordDownload(megabytes * MEGABYTE, durationMs);
  }
  return sizer.maxBytes / MEGABYTE;
}

describe('BatchSizer', () => {
  it('grows to one second of download', () => {
    expect(getLimitAfter([1, 250])).toBe(4);
  });

  it('never exceeds 16 MB', () => {
    expect(getLimitAfter([1, 0])).toBe(16);
  });

  it('shrinks after a slow batch', () => {
    expect(getLimitAfter([1, 50], [16, 8_000])).toBe(2);
  });

  it('keeps its limit after a small, quick batch', () => {
    expect(getLimitAfter([1, 250], [0.01, 100])).toBe(4);
  });

  it('never falls below 1 MB', () => {
    expect(getLimitAfter([0, 30_000])).toBe(1);
  });
});
