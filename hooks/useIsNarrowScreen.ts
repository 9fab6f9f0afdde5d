import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_WIDTH = 370;

export const useIsNarrowScreen = () => useSafeAreaFrame().width < MIN_REGULAR_WIDTH;
