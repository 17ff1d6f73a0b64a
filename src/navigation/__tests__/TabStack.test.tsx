import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { TabStack } from '../TabStack';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.useFakeTimers();

test('a screen that throws says why, and can be opened again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let broken = true;
  function Fragile() {
    if (broken) throw new Error('bad row');
    return <Text>All well</Text>;
  }
  render(
    <NavigationContainer>
      <TabStack root="Devices" screen={Fragile} />
    </NavigationContainer>,
  );
  expect(await screen.findByText(/bad row/)).toBeOnTheScreen();

  broken = false;
  fireEvent.press(screen.getByText('Open it again'));
  expect(await screen.findByText('All well')).toBeOnTheScreen();
});
