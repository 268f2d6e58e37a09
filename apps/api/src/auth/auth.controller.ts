import { Controller, Inject } from '@nestjs/common';
import { routes, type RouteInput } from '@recovery/contract';
import { Endpoint, Input } from '../http/endpoint';
import { RateLimited } from '../rate-limit/rate-limited';
import { SessionsService } from './sessions.service';
import { SignInService } from './sign-in.service';

@Controller()
export class AuthController {
  constructor(
    @Inject(SignInService) private readonly signIn: SignInService,
    @Inject(SessionsService) private readonly sessions: SessionsService,
  ) {}

  @Endpoint(routes.register)
  @RateLimited()
  async register(@Input() { body }: RouteInput<'register'>) {
    return this.sessions.describe(await this.signIn.register(body));
  }

  @Endpoint(routes.login)
  @RateLimited()
  async login(@Input() { body }: RouteInput<'login'>) {
    return this.sessions.describe(await this.signIn.withPassword(body));
  }

  @Endpoint(routes.google)
  @RateLimited()
  async google(@Input() { body }: RouteInput<'google'>) {
    return this.sessions.describe(await this.signIn.withGoogle(body));
  }

  @Endpoint(routes.refresh)
  refresh(@Input() { body }: RouteInput<'refresh'>) {
    return this.sessions.refresh(body.refreshToken);
  }

  @Endpoint(routes.logout)
  logout(@Input() { body }: RouteInput<'logout'>) {
    return this.sessions.end(body.refreshToken);
  }
}
