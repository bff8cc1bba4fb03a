import { parseArguments } from './parse-arguments';

const commands = new Map([
  ['search', { operandCount: 'oneOrMore' }],
  ['sync', { operandCount: 'one', options: { exclude: { type: 'string', multiple: true } } }],
]);

const parseLine = (line) => parseArguments(line.split(' '), commands);

it("does not take an option's value for the command", () => {
  const { command } = parseLine('--data-directory sync search invoice');

  expect(command).toBe(commands.get('search'));
});

it('reads an argument with a leading hyphen as an operand of a command without options', () => {
  expect(parseLine('--data-directory data search -spam').operands).toEqual(['-spam']);
});

it("merges the global options with the command's", () => {
  const { options } = parseLine('--password p --data-directory d sync URL --exclude A --exclude B');

  expect(options).toMatchObject({ password: 'p', exclude: ['A', 'B'] });
});

it.each([
  ['search invoice', '--data-directory is required'],
  ['--data-directory data archive', 'COMMAND is missing or unknown'],
  ['--data-directory data sync', 'Wrong operand count 0'],
  ['--data-directory data sync URL --include A', 'Unknown option'],
])('rejects "%s"', (line, expectedMessage) => {
  expect(() => parseLine(line)).toThrow(expectedMessage);
});
