import { startStandIn, type StandIn } from '@recovery/api/stand-in';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createApi } from './client';

let server: StandIn;
beforeEach(async () => void (server = await startStandIn()));
afterEach(async () => {
  vi.restoreAllMocks();
  await server.stop();
});

function signedIn() {
  const { user, ...pair } = server.signIn();
  let held = { accountId: user.id, ...pair };
  const tokens = {
    read: async () => held,
    write: async (next) => void (held = next),
    clear: async () => void (held = null),
  };
  const onSessionLost = vi.fn();
  const api = createApi({ baseUrl: server.url, tokens, accountId: user.id, onSessionLost });
  return { api, tokens, onSessionLost };
}

test('concurrent calls with an expired token share one refresh', async () => {
  const { api, onSessionLost } = signedIn();
  server.state.accessTokens.clear();
  server.fault('entitlement', 'slow', { times: 1, delayMs: 200 });
  const [user] = await Promise.all([
    api.call('account'),
    api.call('account'),
    api.call('entitlement'),
  ]);
  expect(user.email).toBe('member@example.com');
  expect(server.requestsTo('refresh')).toHaveLength(1);
  expect(onSessionLost).not.toHaveBeenCalled();
});

test('a refused refresh ends the session', async () => {
  const { api, onSessionLost } = signedIn();
  server.state.accessTokens.clear();
  server.state.refreshTokens.clear();
  await expect(api.call('account')).rejects.toMatchObject({ code: 'not_signed_in' });
  expect(onSessionLost).toHaveBeenCalledOnce();
});

test('a second 401 after a refresh ends the session', async () => {
  const { api, onSessionLost } = signedIn();
  server.fault('account', 'not_signed_in');
  await expect(api.call('account')).rejects.toMatchObject({ status: 401 });
  expect(server.log.map(({ route }) => route)).toEqual(['account', 'refresh', 'account']);
  expect(onSessionLost).toHaveBeenCalledOnce();
});

test.each(['down', 'nonsense', 'server_error', 'rate_limited'] as const)(
  'a refresh that meets a %s server keeps the session',
  async (fault) => {
    const { api, onSessionLost } = signedIn();
    server.state.accessTokens.clear();
    server.fault('refresh', fault, { times: 1 });
    await expect(api.call('account')).rejects.toMatchObject({ retryable: true });
    await expect(api.call('account')).resolves.toMatchObject({ birthYear: 1990 });
    expect(onSessionLost).not.toHaveBeenCalled();
  },
);

test('a wrong password starts no refresh', async () => {
  const { api, onSessionLost } = signedIn();
  server.fault('login', 'wrong_credentials');
  const login = api.call('login', { body: { email: 'a@example.com', password: 'wrong' } });
  await expect(login).rejects.toMatchObject({ code: 'wrong_credentials' });
  expect(server.requestsTo('refresh')).toEqual([]);
  expect(onSessionLost).not.toHaveBeenCalled();
});

test('a sign-out during a refresh is not undone', async () => {
  const { api, tokens } = signedIn();
  server.state.accessTokens.clear();
  server.fault('refresh', 'slow', { delayMs: 500 });
  const refused = expect(api.call('account')).rejects.toMatchObject({ code: 'not_signed_in' });
  await vi.waitUntil(() => server.requestsTo('refresh').length > 0, { timeout: 10_000 });
  await tokens.clear();
  await refused;
  expect(await tokens.read()).toBeNull();
});

test('a call never goes out with another account’s tokens', async () => {
  const { api, tokens } = signedIn();
  await tokens.write({ ...(await tokens.read()), accountId: 'someone-else' });
  await expect(api.call('account')).rejects.toMatchObject({ code: 'not_signed_in' });
  expect(server.log).toEqual([]);
});

test('a page of HTML is not taken for data, a file or a deletion', async () => {
  const { api } = signedIn();
  server.fault('all', 'nonsense');
  const badReply = { code: 'bad_reply' };
  await expect(api.call('config')).rejects.toMatchObject(badReply);
  await expect(api.call('attachment', { params: { key: 'a' } })).rejects.toMatchObject(badReply);
  await expect(api.call('deleteAccount')).rejects.toMatchObject(badReply);
});

test('JSON of the wrong shape is refused', async () => {
  server.state.config = { minSupportedBuild: 'soon' };
  await expect(signedIn().api.call('config')).rejects.toMatchObject({ code: 'bad_reply' });
});

test('a slow server times out', async () => {
  const timeout = AbortSignal.timeout(20);
  vi.spyOn(AbortSignal, 'timeout').mockReturnValue(timeout);
  server.fault('config', 'slow', { delayMs: 30_000 });
  await expect(signedIn().api.call('config')).rejects.toMatchObject({ code: 'timeout' });
});

test('an aborted call rejects with the abort', async () => {
  const call = signedIn().api.call('config', { signal: AbortSignal.abort() });
  await expect(call).rejects.toMatchObject({ name: 'AbortError' });
});

test('a refusal carries the server’s sentence and is not worth retrying', async () => {
  const call = signedIn().api.call('foodByBarcode', { params: { code: '4006381333931' } });
  await expect(call).rejects.toMatchObject({
    code: 'not_found',
    message: expect.stringContaining('barcode'),
    retryable: false,
  });
});
