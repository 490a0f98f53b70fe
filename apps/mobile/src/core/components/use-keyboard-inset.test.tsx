import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard } from 'react-native';
import { useKeyboardInset } from './use-keyboard-inset';

const KEYBOARD_METRICS = { screenX: 0, screenY: 544, width: 390, height: 300 };

describe('a list that mounts while the keyboard is open', () => {
  beforeEach(() => {
    jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
    jest.spyOn(Keyboard, 'metrics').mockReturnValue(KEYBOARD_METRICS);
  });

  test("has the keyboard's height as its inset", () => {
    const { result } = renderHook(useKeyboardInset);

    expect(result.current).toBe(KEYBOARD_METRICS.height);
  });

  test('has no inset once the keyboard closes', () => {
    const { result } = renderHook(useKeyboardInset);

    act(() => DeviceEventEmitter.emit('keyboardDidHide'));

    expect(result.current).toBe(0);
  });
});
