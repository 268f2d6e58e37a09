import { Controller, Inject } from '@nestjs/common';
import { routes, type RouteInput, type User } from '@recovery/contract';
import { eq, sql } from 'drizzle-orm';
import { Member } from '../auth/auth.guard';
import { users } from '../auth/schema';
import { DATABASE, type Database } from '../db/database';
import { Endpoint, Input } from '../http/endpoint';
import { toUser, userColumns } from './user';

@Controller()
export class AccountController {
  constructor(@Inject(DATABASE) private readonly db: Database) {}

  @Endpoint(routes.account)
  read(@Member() member: User) {
    return member;
  }

  @Endpoint(routes.updateAccount)
  async update(@Member() { id }: User, @Input() { body }: RouteInput<'updateAccount'>) {
    const aiConsentAt = body.aiConsent ? sql`coalesce(${users.aiConsentAt}, now())` : null;
    const consent = body.aiConsent === undefined ? {} : { aiConsentAt };
    const [row] = await this.db
      .update(users)
      .set({ ...consent, units: body.units, updatedAt: new Date() })
      .where(eq(users.id, id))
      .returning(userColumns);
    return toUser(row);
  }

  /** Sessions, credentials, purchases and attachments go with the row, in one statement. */
  @Endpoint(routes.deleteAccount)
  async delete(@Member() { id }: User) {
    await this.db.delete(users).where(eq(users.id, id));
  }
}
