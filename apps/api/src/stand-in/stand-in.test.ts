import { afterEach, beforeEach, expect, test } from 'vitest';
import { startStandIn } from '.';
import { clientFor, formWith, pdf } from '../../test/client';

let server, call;
beforeEach(async () => {
  server = await startStandIn();
  call = clientFor(server.url, server.signIn().accessToken);
});
afterEach(() => server.stop());

test('logs each request with its body and status', async () => {
  await call('updateAccount', { body: { units: 'imperial' } });
  expect(server.log).toEqual([
    {
      route: 'updateAccount',
      method: 'PATCH',
      url: '/account',
      body: { units: 'imperial' },
      status: 200,
    },
  ]);
});

test('a fault strikes its own route, as often as asked', async () => {
  server.fault('config', 'down', { times: 1 });
  expect((await call('health')).status).toBe(200);
  await expect(call('config')).rejects.toThrow('fetch failed');
  expect((await call('config')).status).toBe(200);

  server.fault('all', 'nonsense');
  await expect(call('health')).rejects.toThrow(SyntaxError);
  server.fault('health', 'unavailable');
  expect((await call('health')).status).toBe(503);
  server.clearFaults();
  expect((await call('health')).status).toBe(200);
});

test('a lost reply leaves the work done', async () => {
  server.fault('uploadAttachment', 'lost-reply');
  await expect(call('uploadAttachment', { body: formWith(pdf()) })).rejects.toThrow();
  expect(server.state.attachments.size).toBe(1);
});

test('an entitlement lapses by the clock that is set', async () => {
  const { id } = server.state.user;
  const expiresAt = '2030-01-01T00:00:00.000Z';
  server.state.entitlement = {
    userId: id,
    plan: 'annual',
    status: 'trial',
    expiresAt,
    trialUsed: true,
  };
  server.state.now = () => Date.parse(expiresAt);
  expect((await call('entitlement')).body.entitlement.status).toBe('expired');
});

test('comes back on the same port with its state', async () => {
  await server.stop();
  await expect(call('account')).rejects.toThrow();
  await server.restart();
  expect((await call('account')).status).toBe(200);
});
