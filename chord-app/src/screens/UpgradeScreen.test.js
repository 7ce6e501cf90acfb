import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { control, launchApp, press, settle, textOf, type } from '../../testing/launchApp';
import { noteUnfinished, useEntitlementStore } from '../stores/entitlementStore';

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
  await act(() => noteUnfinished('pending'));
  expect(screen.getByText(/purchase is pending/)).toBeOnTheScreen();
  expect(control('Buy')).toBeEnabled();
  act(() => useEntitlementStore.setState({ status: 'pro' }));
  await settle();
  expect(screen.queryByText('Upgrade to Pro')).toBeNull();
});

test('once paid, it says so and does not offer Buy again', async () => {
  await openUpgrade({ isConnected: true });
  await act(() => noteUnfinished('paid'));
  expect(screen.getByText(/payment was received and is being confirmed/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Buy' })).toBeNull();
});

async function openAsPro() {
  NetInfo.refresh.mockResolvedValue({ isConnected: true });
  await launchApp({ pro: true });
  await press('Settings');
  fireEvent.press(screen.getByRole('button', { name: /^Status/ }));
  await settle();
}

test('with Pro it is titled Pro, answers a good code and marks a Sandbox one', async () => {
  await openAsPro();
  expect(screen.getByRole('heading', { name: 'Pro' })).toBeOnTheScreen();
  await type('Purchase code', 'TEST-7');
  expect(screen.getByText('Your purchase is confirmed. Pro is active.')).toBeOnTheScreen();
  act(() => useEntitlementStore.setState({ purchaseCode: 'S1.2000000100.ab' }));
  expect(screen.getByText('Pro is active (sandbox test purchase)')).toBeOnTheScreen();
  await press('Close');
  expect(screen.getByText('Purchase code (sandbox test purchase)')).toBeOnTheScreen();
});

describe('in a build that hides purchase codes on iOS', () => {
  beforeAll(() => {
    process.env.EXPO_PUBLIC_IOS_PURCHASE_CODES = 'hidden';
  });
  afterAll(() => {
    delete process.env.EXPO_PUBLIC_IOS_PURCHASE_CODES;
  });

  test('only Android has a field for one, mentions it or shows it', async () => {
    const mentionsCode = () => screen.queryAllByText(/purchase code/i).length > 0;
    const onAndroid = Platform.OS === 'android';
    await openAsPro();
    await press('Restore');
    expect(screen.getByText(/^No purchase was found/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Purchase code') !== null).toBe(onAndroid);
    expect(mentionsCode()).toBe(onAndroid);
    await press('Close');
    expect(mentionsCode()).toBe(onAndroid);
  });
});
