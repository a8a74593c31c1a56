import type { ListenForWheel } from './wheel.types';

/** A phone has no wheel. */
export const listenForWheel: ListenForWheel = () => undefined;
