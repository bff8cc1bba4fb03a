/** Yahoo refuses command lines over 1,000 bytes. The rest is left for the command itself. */
const MAX_UID_SET_LENGTH = 800;
/** Yahoo's MESSAGELIMIT. */
const MAX_UID_SET_COUNT = 1_000;

interface UidSet {
  uids: number[];
  /** Such as "1:3,7". Covers exactly `uids`: ranges hold consecutive UIDs and never `*`. */
  text: string;
}

function groupConsecutiveUids(uids: readonly number[]): number[][] {
  const groups: number[][] = [];
  let group: number[] = [];
  for (const uid of [...new Set(uids)].sort((left, right) => left - right)) {
    if (!Number.isSafeInteger(uid) || uid < 1) {
      throw new RangeError(`uid ${uid} is not a positive integer`);
    }
    if (group[group.length - 1] !== uid - 1 || group.length === MAX_UID_SET_COUNT) {
      group = [];
      groups.push(group);
    }
    group.push(uid);
  }
  return groups;
}

/** Splits `uids` into sets that each fit in one command. No UIDs give no sets. */
export function createUidSets(uids: readonly number[]): UidSet[] {
  const sets: UidSet[] = [];
  for (const group of groupConsecutiveUids(uids)) {
    const text = (group.length === 1 ? group : [group[0], group[group.length - 1]]).join(':');
    const lastSet = sets[sets.length - 1];
    if (
      lastSet &&
      lastSet.text.length + text.length < MAX_UID_SET_LENGTH &&
      lastSet.uids.length + group.length <= MAX_UID_SET_COUNT
    ) {
      lastSet.text += `,${text}`;
      lastSet.uids.push(...group);
    } else {
      sets.push({ uids: group, text });
    }
  }
  return sets;
}
