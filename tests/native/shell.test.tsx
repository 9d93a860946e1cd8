import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { openApp } from './support/openApp';

test('a build with no server address says so instead of showing an empty map', async () => {
  openApp('');
  expect(await screen.findByText('No secure connection')).toBeOnTheScreen();
});
