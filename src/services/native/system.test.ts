import { Appearance, AppState } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { system } from './system';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

function recordForegroundStates(initialState, laterStates) {
  AppState.currentState = initialState;
  const reportedStates = [];
  system.watchForeground(isForeground => reportedStates.push(isForeground));
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  laterStates.forEach(state => handleChange(state));
  return reportedStates;
}

test('reports the current state first', () => {
  expect(recordForegroundStates('background', [])).toEqual([false]);
});

test('reports leaving and returning once each', () => {
  const states = ['inactive', 'background', 'inactive', 'active'];

  expect(recordForegroundStates('active', states)).toEqual([true, false, true]);
});

test('a system prompt on iOS does not count as leaving', () => {
  const states = ['inactive', 'active'];

  expect(recordForegroundStates('active', states)).toEqual([true]);
});

test('fades the splash screen out', () => {
  system.hideSplashScreen();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});

test.each([
  ['system', 'auto'],
  ['dark', 'dark'],
])('appearance %s sets the color scheme to %s', (appearance, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  system.setAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
