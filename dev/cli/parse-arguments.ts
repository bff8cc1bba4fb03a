import { parseArgs } from 'node:util';

import { UsageError, type Command, type OptionValues } from './command';

const GLOBAL_OPTIONS = {
  'data-directory': { type: 'string' },
  password: { type: 'string' },
} as const;

const OPERAND_COUNT_CHECKS: Record<Command['operandCount'], (count: number) => boolean> = {
  none: (count) => count === 0,
  one: (count) => count === 1,
  oneOrMore: (count) => count >= 1,
};

export interface ParsedArguments {
  command: Command;
  dataDirectory: string;
  operands: string[];
  options: OptionValues;
}

/**
 * Global options precede the command's name. After a command that has no options, every argument
 * is an operand, so that a query such as "-spam" needs no escaping.
 */
export function parseArguments(args: string[], commands: Map<string, Command>): ParsedArguments {
  const { tokens } = parseArgs({ args, options: GLOBAL_OPTIONS, strict: false, tokens: true });
  const nameToken = tokens.find((token) => token.kind === 'positional');
  const command = nameToken && commands.get(nameToken.value);
  if (!command) throw new UsageError('COMMAND is missing or unknown');

  const { values: globalValues } = parseArgs({
    args: args.slice(0, nameToken.index),
    options: GLOBAL_OPTIONS,
  });
  const dataDirectory = globalValues['data-directory'];
  if (!dataDirectory) throw new UsageError('--data-directory is required before COMMAND');

  const commandArguments = args.slice(nameToken.index + 1);
  const { values, positionals: operands } = command.options
    ? parseArgs({ args: commandArguments, options: command.options, allowPositionals: true })
    : { values: {}, positionals: commandArguments };
  if (!OPERAND_COUNT_CHECKS[command.operandCount](operands.length)) {
    throw new UsageError(`Wrong operand count ${operands.length} for ${nameToken.value}`);
  }
  return { command, dataDirectory, operands, options: { ...globalValues, ...values } };
}
