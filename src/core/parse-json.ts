import type Joi from 'joi';

/** Returns null unless `text` is JSON that satisfies `schema`. */
export function parseJson<Value>(text: string, schema: Joi.Schema<Value>): Value | null {
  try {
    const result = schema.validate(JSON.parse(text));
    return result.error ? null : result.value;
  } catch {
    return null;
  }
}
