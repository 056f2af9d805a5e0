import { useWindowDimensions } from 'react-native';

/** On a narrower screen, two buttons stay side by side and on one line only without their icons. */
const MIN_WIDTH = 360;

export function useRoomForIcons(): boolean {
  return useWindowDimensions().width >= MIN_WIDTH;
}
