import { en } from 'zod/locales';
import type * as z from 'zod/mini';
import { Refusal } from './refusal';

const inEnglish = en().localeError;

/** Checks part of a request against its schema, and refuses it naming the first fault. */
export function parse<Schema extends z.ZodMiniType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const result = schema.safeParse(value, { error: inEnglish });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = issue?.path.join('.') || undefined;
  throw new Refusal('invalid_request', issue?.message ?? 'The request is not valid.', field);
}
