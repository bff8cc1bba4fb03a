import { concatenateBytes } from '../bytes';
import { isEndOfPart, type MboxPart } from './mbox-part';

/**
 * A file with this many wrong lengths, such as one whose line endings were converted, is no longer
 * trusted. Otherwise one length would eventually end at a later separator by chance, and hide the
 * messages in between. The bound also keeps the total lookahead linear.
 */
const MAX_WRONG_LENGTH_COUNT = 10;

/**
 * In mboxcl2 a body may contain a complete, unescaped separator, and only Content-Length shows that
 * it is not one. This joins the parts that a length covers, if it ends where a later part ends.
 */
export class LengthJoiner {
  private pendingParts: MboxPart[] = [];
  private wrongLengthCount = 0;

  /** Returns the parts whose end is known. The others wait until their declared end has arrived. */
  push(parts: readonly MboxPart[], isFinal: boolean): MboxPart[] {
    for (const part of parts) {
      this.pendingParts.push(part);
    }
    const availableEndOffset = this.pendingParts.at(-1)?.endOffset ?? 0;
    const completedParts: MboxPart[] = [];
    let index = 0;
    for (let part = this.pendingParts[0]; part; part = this.pendingParts[index]) {
      const endOffset = this.getTrustedEndOffset(part);
      if (endOffset > availableEndOffset && !isFinal) {
        break;
      }
      const coveredParts =
        endOffset > part.endOffset ? this.findCoveredParts(index, endOffset) : [];
      completedParts.push(joinParts(part, coveredParts));
      index += 1 + coveredParts.length;
    }
    this.pendingParts.splice(0, index);
    return completedParts;
  }

  private getTrustedEndOffset({ declaredEndOffset, endOffset }: MboxPart): number {
    const isTrusted = this.wrongLengthCount < MAX_WRONG_LENGTH_COUNT;
    return isTrusted && declaredEndOffset !== null ? declaredEndOffset : endOffset;
  }

  /** Returns the parts after `index` up to `endOffset`, or none if no part ends there. */
  private findCoveredParts(index: number, endOffset: number): MboxPart[] {
    const coveredParts: MboxPart[] = [];
    let part = this.pendingParts[index + 1];
    while (part && part.startOffset < endOffset) {
      coveredParts.push(part);
      part = this.pendingParts[index + 1 + coveredParts.length];
    }
    const lastPart = coveredParts.at(-1);
    if (lastPart && isEndOfPart(lastPart, endOffset)) {
      return coveredParts;
    }
    this.wrongLengthCount++;
    return [];
  }
}

function joinParts(firstPart: MboxPart, coveredParts: readonly MboxPart[]): MboxPart {
  const lastPart = coveredParts.at(-1);
  if (!lastPart) {
    return firstPart;
  }
  const bytes = concatenateBytes([firstPart, ...coveredParts].map((part) => part.bytes));
  return { ...firstPart, bytes, endOffset: lastPart.endOffset };
}
