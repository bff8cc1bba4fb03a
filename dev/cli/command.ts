import type { ParseArgsConfig } from 'node:util';

import type { Archive } from '../../src/core/archive/archive';
import type { Session } from '../../src/core/vault/session';

export type OptionValues = Record<string, string | boolean | (string | boolean)[] | undefined>;

interface Invocation {
  session: Session;
  archive: Archive;
  operands: string[];
  /** The values of the command's `options`, and of `--password`. */
  options: OptionValues;
}

export interface Command {
  /** The operands and options, as the usage text shows them. */
  synopsis: string;
  operandCount: 'none' | 'one' | 'oneOrMore';
  options?: ParseArgsConfig['options'];
  /** Yields the values to print, one JSON value a line. */
  execute(invocation: Invocation): AsyncIterable<unknown>;
}

/** A mistake in the arguments. The message never repeats an operand, which may hold a password. */
export class UsageError extends Error {}
