import { Inject, Injectable } from '@nestjs/common';
import { sign, unsign } from 'cookie-signature';
import { SECRET } from './secret';

type Use = 'access' | 'refresh';

/** A refresh token lasts as long as its session. */
const LIFETIME_MS = { access: 15 * 60_000, refresh: Infinity };

/**
 * Both tokens are a session's key under an HMAC. The key alone opens nothing, so a copy of the
 * sessions table signs nobody in. Checking one takes no worker thread, so it never waits for a
 * password to be hashed.
 */
@Injectable()
export class Tokens {
  constructor(@Inject(SECRET) private readonly secret: string) {}

  sign(use: Use, sessionKey: string): string {
    return sign([use, Date.now(), sessionKey].join('.'), this.secret);
  }

  /** The session key in a sound token, or else a key that no session has. */
  read(use: Use, token: string): string {
    const [signedFor, signedAt, sessionKey = ''] = (unsign(token, this.secret) || '').split('.');
    return signedFor === use && Date.now() - Number(signedAt) < LIFETIME_MS[use] ? sessionKey : '';
  }
}
