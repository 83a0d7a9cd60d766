import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Returns the function that moves the app of the current test to the background or the foreground. */
export function setUpAppState(): (status: AppStateStatus) => void {
  const addListener = jest.spyOn(AppState, 'addEventListener');
  beforeEach(() => addListener.mockClear());
  return (status) =>
    act(() => addListener.mock.calls.forEach(([type, listener]) => type === 'change' && listener(status)));
}
