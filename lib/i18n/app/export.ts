export const exportWords = {
  title: 'Export',
  format: {
    title: 'Format',
    png: { name: 'PNG', about: 'One picture of the plan and its readings, to send in a chat.' },
    pdf: {
      name: 'PDF',
      about: 'The full report for a client: the directions with the rooms, and the 32 padas with the doors.',
    },
    svg: { name: 'SVG', about: 'One sheet with the grid as vectors, to open in a browser or a drawing program.' },
    json: {
      name: 'JSON',
      about: 'Your marks and their analysis as data for other software, without the plan’s image.',
    },
  },
  pageSize: { title: 'Page size', a4: 'A4', letter: 'Letter' },
  notes: 'Include notes',
  legend: 'Include legend',
  always: 'Every report carries the disclaimer. Its language and pada method are those chosen in Analysis.',
  cut: {
    notes: 'The notes do not all fit in one picture. A PDF holds them whole.',
    readings: 'There are too many readings for one picture, and no room for notes. A PDF holds everything.',
  },
  action: 'Export {{format}}',
  step: { drawing: 'Drawing the report…', saving: 'Saving the file…', sharing: 'Sharing…' },
  saved: 'Exported “{{fileName}}”.',
  notKept: 'The report was shared, but no copy could be kept here. The device’s storage may be full.',
  printed: 'The report went to the print dialog. Choose “Save as PDF” there.',
  failed: {
    planMissing: 'The plan’s image is missing from this device, so only JSON can be exported.',
    drawing: 'The report could not be made, and nothing was saved. Free some storage and try again.',
    saving: 'The report could not be saved. The device’s storage may be full: free some and try again.',
    sharing: 'The report was made, but the share sheet did not open. Try again.',
  },
} as const;
