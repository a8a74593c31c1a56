export const englishReport = {
  title: 'Vastu report',
  locale: 'en-GB',
  detail: 'Detail',
  doorShares: 'Share of its width',
  northRange: 'Range of north',
  allPadas: 'The 32 padas',
  allDirections: 'The 16 directions',
  stretches: 'Stretches of wall, doors and details',
  bearingsNote: 'Bearings run clockwise from north.',
  wallsNote:
    'The walls are numbered as shown. Each stretch is measured from its wall’s left end, looking out from inside.',
  continued: '… continued in the PDF',
} as const;
