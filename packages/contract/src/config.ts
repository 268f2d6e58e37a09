import * as z from 'zod/mini';

const clientId = z.optional(z.string());

export const remoteConfig = z.object({
  minSupportedBuild: z.int(),
  /** Google sign-in is offered only on a platform that has a client id. */
  googleClientIds: z._default(z.object({ web: clientId, ios: clientId, android: clientId }), {}),
  /** Whether the server accepts local receipts, for which nothing is charged. */
  localBilling: z._default(z.boolean(), false),
});
export type RemoteConfig = z.infer<typeof remoteConfig>;

export const healthReply = z.object({ status: z.literal('ok') });
