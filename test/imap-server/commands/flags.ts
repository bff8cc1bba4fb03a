import { CommandError, requireStrings, type Token } from '../command';

export const SYSTEM_FLAGS = ['\\Answered', '\\Flagged', '\\Deleted', '\\Seen', '\\Draft'];

/** Normalizes the case of system flags. \Recent is invalid, because only a server sets it. */
export function parseFlags(token: Token | undefined): string[] {
  return requireStrings(token).map((flag) => {
    if (!flag.startsWith('\\')) return flag;
    const systemFlag = SYSTEM_FLAGS.find((name) => name.toLowerCase() === flag.toLowerCase());
    if (!systemFlag) throw new CommandError('BAD', `Invalid system flag ${flag}.`);
    return systemFlag;
  });
}
