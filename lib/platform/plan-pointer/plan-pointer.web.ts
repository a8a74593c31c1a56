import type { TakePointer } from './plan-pointer.types';

export const takePointer: TakePointer = (view, onZoom) => {
  const element = view as unknown as HTMLElement;
  const zoom = (event: WheelEvent): void => {
    event.preventDefault();
    const { left, top } = element.getBoundingClientRect();
    // A trackpad's pinch arrives as a wheel with the control key, in far smaller steps.
    const rate = event.ctrlKey ? 0.01 : 0.002;
    onZoom(Math.exp(-event.deltaY * rate), { x: event.clientX - left, y: event.clientY - top });
  };
  // A browser follows a tap with a click, which would press whatever the tap has just opened under the finger.
  const dropClick = (event: TouchEvent): void => {
    if (event.cancelable) event.preventDefault();
  };
  const listening = new AbortController();
  const options = { passive: false, signal: listening.signal };
  element.addEventListener('wheel', zoom, options);
  element.addEventListener('touchend', dropClick, options);
  return () => listening.abort();
};
