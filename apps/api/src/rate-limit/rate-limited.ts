import { Injectable, UseGuards } from '@nestjs/common';
import { ThrottlerGuard, ThrottlerModule } from '@nestjs/throttler';
import type { MemberRequest } from '../auth/auth.guard';
import { DATABASE, type Database } from '../db/database';
import { Refusal } from '../http/refusal';
import { SETTINGS, type Settings } from '../settings';
import { sharedCounts } from './shared-counts';

@Injectable()
class RateLimitGuard extends ThrottlerGuard {
  protected override async getTracker(request: MemberRequest): Promise<string> {
    return request.member?.id ?? super.getTracker(request);
  }

  protected override async throwThrottlingException(): Promise<void> {
    throw new Refusal('rate_limited', 'That is too many tries. Wait a minute and try again.');
  }
}

/** Limits each account's calls to this endpoint, or each address's before sign-in. */
export const RateLimited = () => UseGuards(RateLimitGuard);

export const RateLimitModule = ThrottlerModule.forRootAsync({
  inject: [SETTINGS, DATABASE],
  useFactory: (settings: Settings, db: Database) => ({
    throttlers: [{ ttl: 60_000, limit: settings.RATE_LIMIT_PER_MINUTE }],
    storage: sharedCounts(db),
  }),
});
