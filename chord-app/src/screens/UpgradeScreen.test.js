import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';

import { control, launchApp, press, settle, textOf, type } from '../../testing/launchApp';
import { useEntitlementStore } from '../stores/entitlementStore';

async function openUpgrade({ isConnected }) {
  NetInfo.refresh.mockResolvedValue({ isConnected });
  await launchApp();
  await press('9');
}

test('Buy shows Pro as active, and returns to the Builder', async () => {
  await openUpgrade({ isConnected: true });
  expect(screen.getByText('$4.99, once')).toBeOnTheScreen();
  await press('Buy');
  expect(screen.getByText('Pro is active')).toBeOnTheScreen();
  await press('9');
  expect(textOf('symbol')).toEqual(['Cadd9']);
});

test('a wrong code is refused, and a right one shows in Settings', async () => {
  await openUpgrade({ isConnected: true });
  await type('Purchase code', 'WRONG');
  expect(screen.getByText('Code not recognised')).toBeOnTheScreen();
  await type('Purchase code', '\n TEST-42 ');
  await press('Settings');
  expect(textOf('purchase-code')).toEqual(['TEST-42']);
});

test('offline, it lists the features and asks for a connection', async () => {
  await openUpgrade({ isConnected: false });
  await press('Buy');
  expect(screen.getByText('MIDI export for any DAW')).toBeOnTheScreen();
  expect(screen.getByText('Connection needed to purchase')).toBeOnTheScreen();
  expect(useEntitlementStore.getState().status).toBe('free');
});

test('a pending purchase leaves Buy enabled, and its approval closes the screen', async () => {
  await openUpgrade({ isConnected: true });
  act(() => useEntitlementStore.setState({ status: 'pending' }));
  expect(screen.getByText(/purchase is pending/)).toBeOnTheScreen();
  expect(control('Buy')).toBeEnabled();
  act(() => useEntitlementStore.setState({ status: 'pro' }));
  await settle();
  expect(screen.queryByText('Upgrade to Pro')).toBeNull();
});
