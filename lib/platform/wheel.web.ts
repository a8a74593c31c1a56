import type { ListenForWheel } from './wheel.types';

export const listenForWheel: ListenForWheel = (view, onZoom) => {
  const element = view as unknown as HTMLElement;
  const zoom = (event: WheelEvent): void => {
    event.preventDefault();
    const { left, top } = element.getBoundingClientRect();
    // A trackpad's pinch arrives as a wheel with the control key, in far smaller steps.
    const rate = event.ctrlKey ? 0.01 : 0.002;
    onZoom(Math.exp(-event.deltaY * rate), { x: event.clientX - left, y: event.clientY - top });
  };
  element.addEventListener('wheel', zoom, { passive: false });
  return () => element.removeEventListener('wheel', zoom);
};
