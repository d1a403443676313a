import { ApiError, offline } from '@glassine/core/api/errors';
import { getProfile } from '@glassine/core/api/contracts/accounts';
import { getSubscription, postPurchase } from '@glassine/core/api/contracts/plan';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { testOpenAccount } from '../../../jest/accounts';
import { renderWithApp } from '../../../jest/renderWithApp';
import { press } from '../../../jest/sharing';
import { StoreBilling } from '../../../modules/store-billing';
import { billing } from '../../services/phone/plan/billing';
import { BackgroundProvider } from '../../state/background/BackgroundProvider';
import { Paywall } from './Paywall';
import { PlanScreen } from './PlanScreen';

jest.mock('../../../modules/store-billing', () => ({
  StoreBilling: {
    prices: async () => ({ 'glassine.pro.monthly': '9,99 €', 'glassine.pro.yearly': '99,99 €' }),
    purchase: jest.fn(async () => ({ status: 'purchased', id: '7', proof: 'signed' })),
    restore: jest.fn(async () => []),
    unfinished: jest.fn(async () => []),
    finish: jest.fn(),
    addListener: () => ({ remove() {} }),
  },
}));

const native = jest.mocked(StoreBilling);
const store = Platform.OS === 'ios' ? 'apple' : 'google';
const call = jest.fn(async () => ({ subscription: { active: true } }));

async function openPaywall() {
  await renderWithApp(
    <BackgroundProvider>
      <Paywall billing={billing} />
    </BackgroundProvider>,
    {
      services: { billing },
      api: { call } as any,
      profile: { id: 'c0a8f3a2-7d1e-4b58-9a3c-2f6e1d4b7a90' },
    },
  );
}

afterEach(() => jest.clearAllMocks());

test('buys the chosen period at the store’s price, bound to the account', async () => {
  await openPaywall();
  fireEvent.press(await screen.findByRole('radio', { name: /Monthly/ }));
  expect(screen.getByText(/Renews at 9,99 € a month/)).toBeOnTheScreen();

  await press('Subscribe');

  await waitFor(() => expect(native.finish).toHaveBeenCalledWith('7'));
  expect(native.purchase).toHaveBeenCalledWith(
    'glassine.pro.monthly',
    'c0a8f3a2-7d1e-4b58-9a3c-2f6e1d4b7a90',
  );
  expect(call).toHaveBeenCalledWith(postPurchase, { body: { store, proof: 'signed' } });
});

test('just after a lapse, Plan says that Pro ended, shows Free and offers Pro again', async () => {
  const { profile } = await testOpenAccount();
  let plan = 'pro';
  async function answer(endpoint: unknown) {
    if (endpoint === getProfile) return { ...profile, plan };
    if (endpoint !== getSubscription) throw offline();
    plan = 'free';
    return { subscription: { store, active: false, activeUntil: Date.now(), renews: false } };
  }
  await renderWithApp(<PlanScreen />, {
    services: { billing },
    api: { call: answer } as any,
    profile: { plan: 'pro' },
  });

  await screen.findByText(/Pro ended/);
  expect(screen.getByText('Free')).toBeOnTheScreen();
  await screen.findByRole('button', { name: 'Subscribe' });
});

test.each([
  [offline(), /Your purchase is safe/],
  [new ApiError(409, 'purchase_taken', 'It belongs to another account.'), /another account/],
])('a purchase that the server has not recorded stays unfinished: %s', async (error, words) => {
  await openPaywall();
  call.mockRejectedValueOnce(error);

  await press('Subscribe');

  expect(await screen.findByText(words)).toBeOnTheScreen();
  expect(native.finish).not.toHaveBeenCalled();
});

test('a purchase left unfinished is handed in at the next launch', async () => {
  native.unfinished.mockResolvedValueOnce([{ id: '3', proof: 'earlier' }]);

  await openPaywall();

  await waitFor(() => expect(native.finish).toHaveBeenCalledWith('3'));
  expect(call).toHaveBeenCalledWith(postPurchase, { body: { store, proof: 'earlier' } });
});

test('Restore hands in what the store holds, or says that it holds nothing', async () => {
  await openPaywall();
  await press('Restore purchases');
  expect(await screen.findByText('There is no active subscription to restore.')).toBeOnTheScreen();

  native.restore.mockResolvedValueOnce([{ id: '5', proof: 'owned' }]);
  await press('Restore purchases');

  expect(await screen.findByText('Welcome to Pro')).toBeOnTheScreen();
});
