import { AppState, Platform } from 'react-native';
import { StoreBilling } from '../../../../modules/store-billing';
import { billing } from './billing';

jest.mock('../../../../modules/store-billing', () => ({
  StoreBilling: Object.assign(new (require('expo').EventEmitter)(), {
    prices: jest.fn(),
    purchase: jest.fn(),
    unfinished: jest.fn(),
  }),
}));

const native = jest.mocked(StoreBilling);
const store = Platform.OS === 'ios' ? 'apple' : 'google';
const settled = () => new Promise((resolve) => setTimeout(resolve));

test('offers only what the store has on sale', async () => {
  native.prices.mockResolvedValue({ 'glassine.pro.monthly': '¥1,500' });

  expect(await billing.getProducts()).toEqual([
    { id: 'glassine.pro.monthly', period: 'month', price: '¥1,500' },
  ]);
});

test.each(['cancelled', 'pending'] as const)('a %s purchase has no proof', async (status) => {
  native.purchase.mockResolvedValue({ status });

  expect(await billing.purchase('glassine.pro.yearly', 'account')).toEqual({ status });
});

test('reports renewals, and asks an unreachable store again when the app returns', async () => {
  const heard = jest.fn();
  native.unfinished
    .mockRejectedValueOnce(new Error('The store is away'))
    .mockResolvedValue([{ id: '1', proof: 'approved' }]);
  const stop = billing.onEntitlementChange(heard);
  const [, onAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  onAppState('background');
  onAppState('active');
  await settled();
  native.emit('onPurchase', { id: '2', proof: 'renewed' });
  stop();
  native.emit('onPurchase', { id: '3', proof: 'unheard' });

  expect(heard.mock.calls.flat()).toEqual([
    { id: '1', proof: 'approved', store },
    { id: '2', proof: 'renewed', store },
  ]);
});
