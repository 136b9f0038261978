import { expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native/pure';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { addSamples } from './phone/app';
import { read } from './phone/reader';

// The gesture helpers load the library's other entry point, which would expect every change inside `act`.
jest.mock('@testing-library/react-native', () => require('@testing-library/react-native/pure'));

const swipe = (translationX: number): void =>
  fireGestureHandler(getByGestureTestId('edge-swipe'), [
    { state: State.ACTIVE },
    { state: State.END, translationX, velocityX: 0 },
  ]);

test('on iOS a swipe from the left edge leaves the book, unless it is taken back', async () => {
  await read((await addSamples()).pdf);
  if (Platform.OS === 'android') return expect(() => getByGestureTestId('edge-swipe')).toThrow();
  expect(getByGestureTestId('edge-swipe')).toMatchObject({ config: { hitSlop: { left: 0, width: 20 } } });
  swipe(30);
  expect(screen.getByLabelText('Show controls')).toBeTruthy();
  swipe(200);
  await waitFor(() => expect(screen.queryByLabelText('Show controls')).toBeNull());
  expect(screen.getByText('3 books')).toBeTruthy();
});
