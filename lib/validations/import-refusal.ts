export type ImportRefusalReason =
  | 'photosUnavailable'
  | 'filesUnavailable'
  | 'empty'
  | 'tooLarge'
  | 'tooManyPixels'
  | 'tooFewPixels'
  | 'notAPlan'
  | 'otherPicture'
  | 'drawing'
  | 'document'
  | 'archive'
  | 'webPage'
  | 'jsonReport'
  | 'noDecoder'
  | 'damaged'
  | 'encrypted'
  | 'blankImage'
  | 'blankPage'
  | 'needsFullApp'
  | 'failed';

type Details = {
  /** As people know it: "TIFF". */
  format?: string;
  /** No PDF will open until the app is restarted. */
  needsRestart?: boolean;
};

/** Why a file was not imported. */
export class ImportRefusal extends Error {
  readonly details: Details;

  constructor(
    readonly reason: ImportRefusalReason,
    { cause, ...details }: ErrorOptions & Details = {},
  ) {
    super(reason, { cause });
    this.details = details;
  }
}

/** For `.catch`, where any failure of a call has one meaning. */
export function refuseAs(reason: ImportRefusalReason): (cause: unknown) => never {
  return (cause) => {
    throw new ImportRefusal(reason, { cause });
  };
}
