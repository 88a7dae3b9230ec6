import type { CarouselPanGesture } from 'react-native-reanimated-carousel';

export const MIN_SWIPE_DISTANCE = 10;

/** Limits a carousel to one-finger horizontal swipes, so that scrolling and pinching still work. */
export function configureSwipe(gesture: CarouselPanGesture): void {
  gesture.maxPointers(1).activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE]);
}
