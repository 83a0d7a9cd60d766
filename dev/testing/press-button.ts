import { fireEventAsync, screen } from '@testing-library/react-native';

/** Waits for a button, presses it, and renders what the press changes without a request. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}
