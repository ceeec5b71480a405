import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { launchApp, pressButton, simulateChange } from '../support/app';
import { createProperty } from '../support/factories';

const content = { properties: [createProperty({ id: 'heron-lake' })] };

test('a tapped notification closes the sheet that would cover its screen', async () => {
  const phone = await launchApp({ content, path: 'explore' });
  await pressButton('Filters');

  await simulateChange(() =>
    phone.push.emitOpen({ propertyId: 'heron-lake', alertId: 'alert-1' }),
  );

  expect(
    screen.queryByText('Show 1 place', { includeHiddenElements: true }),
  ).toBeNull();
});

test('opening a sheet dismisses the keyboard', async () => {
  await launchApp({ content, path: 'explore' });
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await pressButton('Filters');

  expect(dismiss).toHaveBeenCalledTimes(1);
});
