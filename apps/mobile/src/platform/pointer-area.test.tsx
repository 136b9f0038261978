import { expect, jest, test } from '@jest/globals';
import { act, render } from '@testing-library/react-native/pure';
import { GestureHandlerRootView, type GestureType, PointerType } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { PointerArea } from './pointer-area';

const gesture = () => getByGestureTestId('pointer-area') as GestureType;

/** As the native side sends it: the kind is that of the gesture's first pointer. */
const touch = (pointerType: PointerType, id: number, down = [id]) =>
  ({
    pointerType,
    changedTouches: [{ id, x: 10 * id, y: 5 }],
    allTouches: down.map((each) => ({ id: each })),
  }) as never;

test('with Stylus only, a palm leaves a new recogniser for the stylus, and is never taken for it', async () => {
  const listener = { down: jest.fn(), move: jest.fn(), up: jest.fn() };
  await render(
    <GestureHandlerRootView>
      <PointerArea stylusOnly label="Area" listener={listener} />
    </GestureHandlerRootView>,
  );
  const begunByPalm = gesture();
  await act(() => begunByPalm.handlers.onTouchesDown!(touch(PointerType.TOUCH, 0), {} as never));
  expect(gesture().handlerTag).not.toBe(begunByPalm.handlerTag);

  gesture().handlers.onTouchesDown!(touch(PointerType.STYLUS, 1), {} as never);
  gesture().handlers.onTouchesDown!(touch(PointerType.STYLUS, 2, [1, 2]), {} as never);
  expect(listener.down.mock.calls.map(([pointer]) => pointer)).toMatchObject([
    { id: 1, isStylus: true },
    { id: 2, isStylus: false },
  ]);
});
