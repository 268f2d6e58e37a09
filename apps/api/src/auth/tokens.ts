import { webcrypto } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { jwtVerify, SignJWT } from 'jose';
import { SECRET } from './secret';

type Use = 'access' | 'refresh';

/**
 * Both tokens are a session's key, signed. The key alone opens nothing, so a copy of the sessions
 * table signs nobody in. A refresh token lasts as long as its session.
 */
@Injectable()
export class Tokens {
  private readonly key: Promise<webcrypto.CryptoKey>;

  constructor(@Inject(SECRET) secret: string) {
    const hmac = { name: 'HMAC', hash: 'SHA-256' };
    this.key = webcrypto.subtle.importKey('raw', Buffer.from(secret), hmac, false, [
      'sign',
      'verify',
    ]);
  }

  async sign(use: Use, sessionKey: string): Promise<string> {
    const token = new SignJWT({ sub: sessionKey, aud: use }).setProtectedHeader({ alg: 'HS256' });
    if (use === 'access') token.setExpirationTime('15 minutes');
    return token.sign(await this.key);
  }

  /** The session key in a sound token, or else a key that no session has. */
  async read(use: Use, token: string): Promise<string> {
    const checks = { audience: use, algorithms: ['HS256'] };
    const verified = await jwtVerify(token, await this.key, checks).catch(() => undefined);
    return verified?.payload.sub ?? '';
  }
}
