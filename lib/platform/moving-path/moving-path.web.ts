import type { RefObject } from 'react';
import { Path } from 'react-native-svg';

/** Hands Reanimated the element itself. Otherwise every attribute is written twice a frame, where only one has changed. */
export class MovingPath extends Path {
  getAnimatableRef(): SVGPathElement | null {
    return (this as unknown as { elementRef: RefObject<SVGPathElement> }).elementRef.current;
  }
}
