export const projectWords = {
  plan: 'Plan',
  fit: 'Fit to screen',
  planMissing: 'The plan’s image is missing from this device. Your marks and readings are kept.',
  saveFailed: 'Not saved. The device’s storage may be full. The last saved version is safe.',
  saveRefused: 'Not saved. {{cause}}',
  leftUnsaved: 'Your last changes could not be saved. The plan is as it was last saved.',
  draftReason: 'Close the boundary first: the zones are measured from it.',
  unopened: 'This plan cannot be opened',
} as const;
