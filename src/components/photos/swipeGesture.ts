import type { CarouselPanGesture } from 'react-native-reanimated-carousel';

/** Limits a carousel to one-finger horizontal swipes, so that scrolling and pinching still work. */
export function configureSwipe(gesture: CarouselPanGesture): void {
  gesture.maxPointers(1).activeOffsetX([-10, 10]);
}
