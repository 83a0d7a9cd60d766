import { fireEventAsync, screen } from '@testing-library/react-native';

/** Enters a code on the Scan tab or in an open scan sheet, as a keyboard-wedge scanner does. */
export async function typeCode(text: string): Promise<void> {
  const field = await screen.findByLabelText('Type a code');
  await fireEventAsync(field, 'submitEditing', { nativeEvent: { text } });
}
