/** A scratch copy of the user's file. Its name may be empty, and says nothing sure about its format. */
export type PickedFile = { uri: string; name: string };

export type PickSource = 'photos' | 'files';

/** Each resolves to null if the user picks nothing. Only one may be open at a time. */
export type Pickers = Record<PickSource, () => Promise<PickedFile | null>>;
