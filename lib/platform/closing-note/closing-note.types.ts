/** A browser tab can be closed or reloaded in the middle of a save. It then has time only to leave a note. */
export type ClosingNote = {
  /** `compose` is called as the tab goes. Null leaves no note. */
  onClose(compose: () => string | null): void;
  /** Hands each note that a closed tab left to `act`, and removes it unless that rejects. */
  actOnEach(act: (note: string) => Promise<void>): Promise<void>;
};
