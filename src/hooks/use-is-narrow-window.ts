import { useWindowDimensions } from 'react-native';

/** The width that the screens are designed at. */
const REGULAR_WIDTH = 390;

export const useIsNarrowWindow = (): boolean => useWindowDimensions().width < REGULAR_WIDTH;
