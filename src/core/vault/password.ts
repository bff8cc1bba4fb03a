import Joi from 'joi';

export const MIN_PASSWORD_LENGTH = 8;

/**
 * Keyboards differ in how they encode the same text: composed or combining accents, full-width
 * forms, and typographic quotation marks. Stored keys depend on this mapping, so it never changes.
 */
export function normalizePassword(password: string): string {
  return password
    .normalize('NFKC')
    .replace(/[\u2018\u2019]/g, "'")
    .replace(/[\u201c\u201d]/g, '"');
}

const TOO_SHORT_TEXT = `Use at least ${MIN_PASSWORD_LENGTH} characters.`;

/** For a password that the user is choosing. Its length is counted in code points. */
export const newPasswordSchema = Joi.string()
  .required()
  .custom((password: string, helpers) =>
    Array.from(normalizePassword(password)).length < MIN_PASSWORD_LENGTH
      ? helpers.error('string.min')
      : password,
  )
  .messages({ 'string.empty': TOO_SHORT_TEXT, 'string.min': TOO_SHORT_TEXT });

/** For a form's second field, whose sibling `newPassword` it must repeat. */
export const repeatedPasswordSchema = Joi.string()
  .required()
  .valid(Joi.ref('newPassword'))
  .messages({ '*': 'The passwords don’t match.' });

/** `Joi.attempt` is avoided because its error message would quote the password. */
export function assertNewPassword(password: string): void {
  if (newPasswordSchema.validate(password).error) {
    throw new RangeError(`password is shorter than ${MIN_PASSWORD_LENGTH} characters`);
  }
}
