import { renderHook } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useStackOptions } from './stack-options';

jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

test.each([
  [true, 'none'],
  [false, 'default'],
])('with reduced motion %s, the transition is %s', (isReduced, animation) => {
  jest.mocked(useReducedMotion).mockReturnValue(isReduced);

  expect(renderHook(useStackOptions).result.current.animation).toBe(animation);
});
