export type RefusalReason =
  | 'photosUnavailable'
  | 'filesUnavailable'
  | 'empty'
  | 'tooLarge'
  | 'tooManyPixels'
  | 'notAPlan'
  | 'damaged'
  | 'encrypted'
  | 'heicUnsupported'
  | 'needsFullApp'
  | 'failed';

/** Why a file was not imported. */
export class Refusal extends Error {
  constructor(
    readonly reason: RefusalReason,
    options?: ErrorOptions,
  ) {
    super(reason, options);
  }
}

/** For `.catch`, where any failure of a call has one meaning. */
export function refuseAs(reason: RefusalReason): (cause: unknown) => never {
  return (cause) => {
    throw new Refusal(reason, { cause });
  };
}
