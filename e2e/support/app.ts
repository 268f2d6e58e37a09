import type { StandIn } from '@recovery/api/stand-in';
import { expect, type CDPSession, type Page } from '@playwright/test';
import { DAY } from '@recovery/core';
import { importHealth, type Health } from './import-health';
import { signedInStorage } from './signed-in-storage';

interface Moment {
  /** Where the app's and the server's clocks start. Both run on, so that animations finish. */
  now?: string | number | Date;
  /** The device's time zone. */
  zone?: string;
}

const DEFAULT_NOW = '2027-01-06T09:00:00Z';

/** The built web app in one page, served by the stand-in. */
export class App {
  private clockOffsetMs = 0;
  private devtools?: CDPSession;

  constructor(
    readonly page: Page,
    readonly server: StandIn,
  ) {
    server.state.now = () => Date.now() + this.clockOffsetMs;
  }

  /** A signed-in, subscribed member on Today, with `health` imported. */
  async start({ health, path = '/', ...moment }: Moment & { health?: Health; path?: string } = {}) {
    const { state } = this.server;
    await this.pin(moment);
    if (typeof health === 'object' && 'birthYear' in health) {
      state.user.birthYear = Number(health.birthYear);
    }
    state.entitlement ??= {
      userId: state.user.id,
      plan: 'annual',
      status: 'active',
      expiresAt: new Date(state.now() + 365 * DAY).toISOString(),
      trialUsed: true,
    };
    await this.page.context().setStorageState(signedInStorage(this.server));
    if (health) await importHealth(this.page, health);
    await this.page.goto(path);
    if (path === '/') await this.expectToday();
  }

  /** A fresh install, with nothing stored. */
  async install({ path = '/', ...moment }: Moment & { path?: string } = {}) {
    await this.pin(moment);
    await this.page.goto(path);
  }

  /** Moves both clocks to this instant, as if the device had slept, without firing any timer. */
  async setNow(now: NonNullable<Moment['now']>) {
    this.clockOffsetMs = new Date(now).getTime() - Date.now();
    await this.page.clock.setSystemTime(now);
  }

  /** Tells the app that the member has come back to it from another app. */
  async foreground() {
    await this.page.evaluate(() =>
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true })),
    );
  }

  async expectToday() {
    await expect(this.page.getByRole('tab', { name: 'Today' })).toBeVisible();
  }

  async setZone(zone: string) {
    this.devtools ??= await this.page.context().newCDPSession(this.page);
    await this.devtools.send('Emulation.setTimezoneOverride', { timezoneId: zone });
  }

  private async pin({ now = DEFAULT_NOW, zone = 'UTC' }: Moment) {
    await this.setZone(zone);
    await this.page.clock.install({ time: now });
    await this.setNow(now);
  }
}
