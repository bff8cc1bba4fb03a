/** Flag names are case-insensitive. */
export function hasFlag(flags: readonly string[], name: '\\Deleted' | '\\Flagged'): boolean {
  return flags.some((flag) => flag.toLowerCase() === name.toLowerCase());
}
