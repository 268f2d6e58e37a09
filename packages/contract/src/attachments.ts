import * as z from 'zod/mini';

const attachmentKey = z.string().check(z.regex(/^[\w-]{1,64}$/, 'This is not an attachment key.'));

export const attachmentParams = z.object({ key: attachmentKey });

/**
 * `uploadId` becomes the key, so a retry stores nothing new and a file can be deleted even if the
 * reply was lost. Without it the key is a hash of the account and the content. Each account has its own keys.
 */
export const uploadQuery = z.object({ uploadId: z.optional(attachmentKey) });

export const uploadReply = z.object({ attachmentKey });
