import * as z from 'zod/mini';

/** The body of every refusal. `code` is a key of ERROR_STATUS, and later servers may add more. */
export const errorReply = z.object({
  code: z.string(),
  /** A sentence fit to show to the member. */
  message: z.string(),
  /** The request field at fault, where there is one. */
  field: z.optional(z.string()),
});
export type ErrorReply = z.infer<typeof errorReply>;
