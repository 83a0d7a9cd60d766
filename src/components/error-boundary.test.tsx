import '@/locales/i18n';

import { fireEvent, render, screen } from '@testing-library/react-native';
import noop from 'lodash/noop';

import { ErrorBoundary } from './error-boundary';
import { Text } from './ui';

test('a render error shows a recovery screen, from which the app starts again', () => {
  jest.spyOn(console, 'error').mockImplementation(noop);
  const getText = jest.fn<string, []>(() => {
    throw new Error('render failed');
  });
  const Content = () => <Text>{getText()}</Text>;
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  getText.mockReturnValue('Recovered');

  fireEvent.press(screen.getByRole('button', { name: 'Start again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
