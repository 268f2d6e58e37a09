import { Controller, Inject } from '@nestjs/common';
import { routes, type RouteInput, type User } from '@recovery/contract';
import { Member } from '../auth/auth.guard';
import { Endpoint, Input } from '../http/endpoint';
import { RateLimited } from '../rate-limit/rate-limited';
import { EntitlementsService } from './entitlements.service';

@Controller()
export class EntitlementsController {
  constructor(@Inject(EntitlementsService) private readonly entitlements: EntitlementsService) {}

  @Endpoint(routes.entitlement)
  async current(@Member() { id }: User) {
    return { entitlement: await this.entitlements.current(id) };
  }

  @Endpoint(routes.verifyReceipt)
  @RateLimited()
  verify(@Member() { id }: User, @Input() { body }: RouteInput<'verifyReceipt'>) {
    return this.entitlements.verify(id, body);
  }
}
