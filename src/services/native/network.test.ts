import NetInfo from '@react-native-community/netinfo';
import { createNetworkService } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('axios', () => ({ getAdapter: jest.fn() }));

function recordConnectionStates(states) {
  const reportedStates = [];
  createNetworkService().watchConnection(state => reportedStates.push(state));
  const [handleChange] = NetInfo.addEventListener.mock.lastCall;
  states.forEach(state => handleChange(state));
  return reportedStates;
}

test('disables the reachability check', () => {
  createNetworkService();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test('reports only changes of the connection state', () => {
  const reportedStates = recordConnectionStates([
    { isConnected: true, type: 'wifi' },
    { isConnected: true, type: 'cellular' },
    { isConnected: false, type: 'none' },
  ]);

  expect(reportedStates).toEqual([true, false]);
});

test('an unknown state counts as connected', () => {
  expect(recordConnectionStates([{ isConnected: null }])).toEqual([true]);
});
