import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import '../../index';

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const storeBillingModule = {
    getCurrentEntitlements: async () => [],
    queryPurchases: async () => [],
    addListener: () => ({ remove: jest.fn() }),
  };
  return {
    ...expo,
    registerRootComponent: jest.fn(),
    requireNativeModule: (name) =>
      name === 'StoreBilling' ? storeBillingModule : expo.requireNativeModule(name),
  };
});

test('the production entry renders the empty Rail', async () => {
  const [[Root]] = jest.mocked(registerRootComponent).mock.calls;

  render(<Root />);

  expect(await screen.findByText('Your rail is empty', {}, { timeout: 30_000 })).toBeOnTheScreen();
  expect(screen.getByText('0 of 3')).toBeOnTheScreen();
});
