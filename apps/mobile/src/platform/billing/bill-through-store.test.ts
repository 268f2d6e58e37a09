import { receipt as receiptSchema } from '@recovery/contract';
import { expect, test, vi } from 'vitest';
import { billThroughStore } from './bill-through-store';

const accountId = '0b8f6c1e-3d52-4a77-9c10-5e2f8a7d4c90';
const entitlement = { plan: 'annual', status: 'trial', expiresAt: '2027-01-13T09:00:00Z' };
const paid = (price, period) => ({ price, period, free: false });
const freeWeek = { price: 'Free', period: 'P1W', free: true };
const bought = { id: 'p1', receipt: 'signed.receipt', pending: false, finished: false };

function setUp(kind = 'google') {
  const held = [];
  const store = {
    offers: vi.fn(async () => [
      { productId: 'recovery_annual', token: 'base', phases: [paid('£39.99', 'P1Y')] },
      { productId: 'recovery_annual', token: 'trial', phases: [freeWeek, paid('£39.99', 'P1Y')] },
      {
        productId: 'recovery_monthly',
        token: 'intro',
        phases: [paid('£1', 'P1M'), paid('£4.99', 'P1M')],
      },
      { productId: 'recovery_monthly', token: 'plain', phases: [paid('£4.99', 'P1M')] },
    ]),
    purchase: vi.fn(async () => (held.push({ ...bought }), 'purchased')),
    purchases: vi.fn(async () => held),
    refresh: vi.fn(async () => {}),
    finish: vi.fn(async (id) => void (held.find((each) => each.id === id).finished = true)),
  };
  const server = { entitlement: null, refuses: null, receipts: [] };
  async function call(route, { body } = {}) {
    if (route === 'entitlement') return { entitlement: server.entitlement };
    server.receipts.push(receiptSchema.parse(body));
    if (server.refuses) throw new Error(server.refuses);
    return (server.entitlement = entitlement);
  }
  return {
    held,
    store,
    server,
    billing: billThroughStore(store, kind, { accountId, api: { call } }),
  };
}

test('plans carry the store’s price and the trial that this member may take', async () => {
  expect(await setUp().billing.getPlans()).toEqual([
    { plan: 'monthly', price: '£4.99', trialDays: 0 },
    { plan: 'annual', price: '£39.99', trialDays: 7 },
  ]);
});

test('an App Store plan with a paid introduction is still sold, at its recurring price', async () => {
  const { billing, store } = setUp('apple');
  const phases = [paid('£1', 'P1M'), paid('£4.99', 'P1M')];
  store.offers.mockResolvedValue([{ productId: 'recovery_monthly', token: '', phases }]);
  expect(await billing.getPlans()).toEqual([{ plan: 'monthly', price: '£4.99', trialDays: 0 }]);
});

test('a purchase takes the trial offer for this account, and is finished once verified', async () => {
  const { billing, store, server, held } = setUp();
  expect(await billing.purchase('annual')).toEqual({ outcome: 'purchased', entitlement });
  expect(store.purchase).toHaveBeenCalledWith('recovery_annual', 'trial', accountId);
  expect(server.receipts).toEqual([{ store: 'google', purchaseToken: 'signed.receipt' }]);
  expect(held[0].finished).toBe(true);
});

test.each(['cancelled', 'pending'])('a %s purchase grants nothing', async (outcome) => {
  const { billing, store, server, held } = setUp();
  store.purchase.mockResolvedValue(outcome);
  held.push({ ...bought, pending: true });
  expect(await billing.purchase('monthly')).toEqual({ outcome });
  expect(await billing.currentEntitlement()).toBeNull();
  expect(server.receipts).toEqual([]);
});

test('a purchase that the server never saw is redeemed at the next check', async () => {
  const { billing, server, held, store } = setUp();
  server.refuses = 'The server can’t be reached.';
  await expect(billing.purchase('annual')).rejects.toThrow(server.refuses);
  expect(held[0].finished).toBe(false);

  server.refuses = null;
  expect(await billing.currentEntitlement()).toEqual(entitlement);
  expect(held[0].finished).toBe(true);
  expect(store.refresh).not.toHaveBeenCalled();
});

test('restore sends Apple’s transaction with its renewal info', async () => {
  const { billing, server, held, store } = setUp('apple');
  expect(await billing.restore()).toBeNull();
  held.push({ ...bought, finished: true, renewal: 'signed.renewal' });
  expect(await billing.restore()).toEqual(entitlement);
  expect(server.receipts).toEqual([
    { store: 'apple', signedTransaction: 'signed.receipt', signedRenewalInfo: 'signed.renewal' },
  ]);
  expect(store.finish).not.toHaveBeenCalled();
});

test('another account’s purchase is explained on restore and ignored at launch', async () => {
  const { billing, server, held } = setUp();
  held.push(bought);
  server.refuses = 'That purchase belongs to another account.';
  await expect(billing.restore()).rejects.toThrow(server.refuses);
  expect(await billing.currentEntitlement()).toBeNull();
});

test('a store failure is put into words, and leaves a subscriber subscribed', async () => {
  const { billing, store, server } = setUp();
  store.purchase.mockRejectedValue(new Error('Google Play answered 6'));
  store.purchases.mockRejectedValue(new Error('Google Play answered 3'));
  await expect(billing.purchase('annual')).rejects.toThrow('Google Play couldn’t');
  server.entitlement = entitlement;
  expect(await billing.currentEntitlement()).toEqual(entitlement);
});
