const FROM = 'From ';

/** Returns the index of each line that matches /^>*From /, without a search by expression. */
function findFromLines(text: string): number[] {
  const lineIndexes: number[] = [];
  for (let index = text.indexOf(FROM); index !== -1; index = text.indexOf(FROM, index + 1)) {
    let lineIndex = index;
    while (text[lineIndex - 1] === '>') {
      lineIndex--;
    }
    if (lineIndex === 0 || text[lineIndex - 1] === '\n') {
      lineIndexes.push(lineIndex);
    }
  }
  return lineIndexes;
}

/** Adds one ">" to each line that matches /^>*From /. */
export function escapeFromLines(text: string): string {
  const pieceIndexes = [0, ...findFromLines(text)];
  return pieceIndexes.map((start, index) => text.slice(start, pieceIndexes[index + 1])).join('>');
}

/** Removes one ">" from each line that matches /^>+From /. */
export function unescapeFromLines(text: string): string {
  const removedIndexes = [-1, ...findFromLines(text).filter((index) => text[index] === '>')];
  return removedIndexes
    .map((removedIndex, index) => text.slice(removedIndex + 1, removedIndexes[index + 1]))
    .join('');
}
