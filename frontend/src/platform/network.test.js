import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const API_URL = 'https://api.example.org';

function collectReports(states) {
  const reports = [];
  createNetwork(API_URL).subscribe((isOnline) => reports.push(isOnline));
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  states.forEach((state) => emitState(state));
  return reports;
}

it.each([
  [true, true, true],
  [true, null, true],
  [null, null, true],
  [true, false, false],
  [false, false, false],
])(
  'maps connected %s and reachable %s to online %s',
  (isConnected, isInternetReachable, expected) => {
    expect(collectReports([{ isConnected, isInternetReachable }])).toEqual([expected]);
  },
);

it('reports only changes', () => {
  const states = [true, true, false, true].map((isConnected) => ({ isConnected }));

  expect(collectReports(states)).toEqual([true, false, true]);
});

it('probes the API instead of a third party', () => {
  createNetwork(API_URL);

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: `${API_URL}/health/live` }),
  );
});
