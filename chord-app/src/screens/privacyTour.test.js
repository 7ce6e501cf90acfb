import NetInfo from '@react-native-community/netinfo';
import { screen } from '@testing-library/react-native';
import * as iap from 'expo-iap';

import { SAVED_SONGS } from '../../testing/fixtures';
import { launchApp, press } from '../../testing/launchApp';

const WAYS_OUT = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

const FREE_TOUR = [
  ...['E', 'Play', 'Explorer', 'Standard', 'Use E B G♯'],
  ...['Progressions', 'Cadence', 'Play progression', 'Dm7, 4 beats, bar 1', 'Done', 'Back'],
  ...['Settings', 'Sharps', 'Privacy', 'Back', 'Credits', 'Back'],
];
const PRO_TOUR = [
  ...[
    '7',
    'More',
    'Edit notes',
    'Clear',
    'Done',
    'Add to progression',
    'New',
    'Progressions',
    'Progression 1',
    'Export MIDI',
    'Add chord',
  ],
  ...['Explore voicings', 'Rootless', 'Top note', 'Top note', 'Back', 'Add to progression', 'Back'],
  ...['Progressions', 'Rename: Cadence', 'Save', 'Delete: Progression 1', 'Delete'],
  ...['Builder', 'maj', ...FREE_TOUR],
];

test.each([
  ['a free', false, FREE_TOUR],
  ['a Pro', true, PRO_TOUR],
])("%s user's tour of every screen but Upgrade makes no network call", async (_, pro, tour) => {
  for (const name of WAYS_OUT) globalThis[name] = jest.fn();
  const watched = [
    ...WAYS_OUT.map((name) => globalThis[name]),
    NetInfo.fetch,
    NetInfo.refresh,
    NetInfo.addEventListener,
    jest.spyOn(iap, 'initConnection'),
  ];
  await launchApp({ pro, storage: SAVED_SONGS });
  await press(...tour, 'Deutsch');
  expect(screen.getByText('Datenschutz')).toBeOnTheScreen();
  expect(watched.flatMap((way) => way.mock.calls)).toEqual([]);
});
