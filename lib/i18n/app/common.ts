export const commonWords = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  save: 'Save',
  tryAgain: 'Try again',
  loading: 'Loading',
  draft: 'Draft',
  ready: 'Ready',
  counter: '{{used}}/{{most}}',
  language: { title: 'Label language', en: 'English', hi: 'देवनागरी' },
} as const;
