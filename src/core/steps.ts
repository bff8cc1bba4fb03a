/**
 * A long computation that pauses at each `yield`. A run executes it with `executeSteps`, so that
 * the UI stays responsive, and code that knows its input to be short with `completeSteps`.
 */
export type Steps<Result> = Generator<void, Result, void>;

/** The slowest conversion of this many characters takes about 10 ms without a JIT. */
export const SECTION_LENGTH = 32 * 1024;

/** Executes all steps without pausing. */
export function completeSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Awaits `onProgress` between steps. It may yield to the event loop, or throw to stop. */
export async function executeSteps<Result>(
  steps: Steps<Result>,
  onProgress: () => Promise<void>,
): Promise<Result> {
  let step = steps.next();
  while (!step.done) {
    await onProgress();
    step = steps.next();
  }
  return step.value;
}

/**
 * Converts `text` a section at a time, and pauses between sections. `findSectionEnd` returns the
 * first index from `minimumIndex` on at which `text` may be cut, or -1.
 */
export function* convertSections(
  text: string,
  convertSection: (section: string, isLast: boolean) => string,
  findSectionEnd = (minimumIndex: number) => minimumIndex,
): Steps<string> {
  let result = '';
  let offset = 0;
  while (text.length - offset > SECTION_LENGTH) {
    const endIndex = findSectionEnd(offset + SECTION_LENGTH);
    if (endIndex === -1) break;
    result += convertSection(text.slice(offset, endIndex), false);
    offset = endIndex;
    yield;
  }
  return result + convertSection(text.slice(offset), true);
}

/** Like `convertSections`, for a conversion that needs whole lines. */
export function convertLines(
  text: string,
  convertSection: (lines: string) => string,
): Steps<string> {
  return convertSections(text, convertSection, (minimumIndex) => {
    const lineEnd = text.indexOf('\n', minimumIndex);
    return lineEnd === -1 ? -1 : lineEnd + 1;
  });
}
