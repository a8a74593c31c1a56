import type { TakePointer } from './plan-pointer.types';

/** A phone has no wheel, and makes no clicks. */
export const takePointer: TakePointer = () => undefined;
