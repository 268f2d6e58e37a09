import { Inject, Injectable } from '@nestjs/common';
import type { GoogleRequest, LoginRequest, RegisterRequest } from '@recovery/contract';
import { isAPIError } from 'better-auth/api';
import { eq } from 'drizzle-orm';
import pLimit from 'p-limit';
import { DATABASE, type Database } from '../db/database';
import { Refusal } from '../http/refusal';
import { createBetterAuth, type BetterAuth } from './better-auth';
import { GoogleIdentity } from './google-identity';
import { requireAdult } from './require-adult';
import { users } from './schema';
import { SECRET } from './secret';

const emailTaken = (advice: string) =>
  new Refusal('email_taken', `This email already has an account. ${advice}`, 'email');

/** Each way of signing in gives the key of a new session. */
@Injectable()
export class SignInService {
  private readonly auth: BetterAuth;
  /** Hashing is slow by design, so a burst of sign-ins gets two cores and two connections. */
  private readonly hashing = pLimit(2);

  constructor(
    @Inject(DATABASE) private readonly db: Database,
    @Inject(SECRET) secret: string,
    @Inject(GoogleIdentity) private readonly google: GoogleIdentity,
  ) {
    this.auth = createBetterAuth(db, secret);
  }

  async register(request: RegisterRequest): Promise<string> {
    requireAdult(request.birthYear, Date.now());
    const body = { ...request, name: '', authSubject: `password:${request.email}` };
    try {
      return (await this.hashing(() => this.auth.api.signUpEmail({ body }))).token ?? '';
    } catch (error) {
      // A lost race for the address has no error code of its own.
      const taken = await this.db.$count(users, eq(users.email, request.email));
      throw taken > 0 ? emailTaken('Sign in instead.') : error;
    }
  }

  async withPassword(body: LoginRequest): Promise<string> {
    try {
      return (await this.hashing(() => this.auth.api.signInEmail({ body }))).token;
    } catch (error) {
      if (!isAPIError(error) || error.statusCode >= 500) throw error;
      throw new Refusal('wrong_credentials', 'The email or password is not right.');
    }
  }

  /** Nobody has proved that they own a password account's address, so Google never joins one. */
  async withGoogle({ idToken, birthYear }: GoogleRequest): Promise<string> {
    requireAdult(birthYear, Date.now());
    const { sub, email } = await this.google.verify(idToken);
    const authSubject = `google:${sub}`;
    await this.db
      .insert(users)
      .values({ authSubject, email, emailVerified: true, name: '', birthYear })
      .onConflictDoNothing();
    const [user] = await this.db.select().from(users).where(eq(users.authSubject, authSubject));
    if (!user) throw emailTaken('Sign in with your password.');
    const { internalAdapter } = await this.auth.$context;
    return (await internalAdapter.createSession(user.id)).token;
  }
}
