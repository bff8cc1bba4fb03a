/** An atom or string (one character per byte), or a parenthesized list. */
export type Token = string | Token[];

export interface Command {
  tag: string;
  /** Upper case, with the UID prefix: `UID FETCH`. */
  name: string;
  /** The command without its tag and the content of its literals. */
  text: string;
  args: Token[];
}

/** Ends a command with a tagged NO or BAD, or ends the connection with BYE. */
export class CommandError extends Error {
  constructor(
    readonly status: 'NO' | 'BAD' | 'BYE',
    text: string,
  ) {
    super(text);
  }
}

export function requireString(token: Token | undefined): string {
  if (typeof token !== 'string') throw new CommandError('BAD', 'Expected a string argument.');
  return token;
}

export function requireStrings(token: Token | undefined): string[] {
  return Array.isArray(token) ? token.map(requireString) : [requireString(token)];
}

const QUOTED = /"((?:[^"\\\0\r\x80-\xff]|\\["\\])*)"/;
const LITERAL = /\{\d+\+?\}/;
const SECTION_ATOM = /BODY(?:\.PEEK)?\[[^\]]*\](?:<[\d.]+>)?/;
const ATOM = /[^\0- (){"\x7f-\xff]+/;
const TOKEN = `${QUOTED.source}|${LITERAL.source}|${SECTION_ATOM.source}|${ATOM.source}|[() ]`;

function parseTokens(text: string, literals: string[]): Token[] {
  const pattern = new RegExp(TOKEN, 'iy');
  const parents: Token[][] = [];
  let list: Token[] = [];
  let literalIndex = 0;
  while (pattern.lastIndex < text.length) {
    const match = pattern.exec(text);
    if (!match) throw new CommandError('BAD', 'Invalid character in command.');
    const [source, quoted] = match;
    if (quoted !== undefined) {
      list.push(quoted.replace(/\\(.)/g, '$1'));
    } else if (source.startsWith('{')) {
      list.push(requireString(literals[literalIndex++]));
    } else if (source === '(') {
      parents.push(list);
      list = [];
    } else if (source === ')') {
      const parent = parents.pop();
      if (!parent) throw new CommandError('BAD', "Unexpected ')'.");
      parent.push(list);
      list = parent;
    } else if (source !== ' ') {
      list.push(source);
    }
  }
  if (parents.length > 0) throw new CommandError('BAD', "Missing ')'.");
  return list;
}

/** Splits off the tag and name, which never fails, so that a malformed command is logged too. */
export function parseCommandName(line: string): Omit<Command, 'args'> {
  const [, tag = '', text = ''] = /^(\S*) ?([^]*)$/.exec(line) ?? [];
  const [name = ''] = /^(UID )?\S*/i.exec(text) ?? [];
  return { tag: tag || '*', name: name.toUpperCase(), text };
}

export function parseArguments(command: Omit<Command, 'args'>, literals: string[]): Token[] {
  return parseTokens(command.text.slice(command.name.length), literals);
}
