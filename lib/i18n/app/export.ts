export const exportWords = {
  title: 'Export',
  format: {
    title: 'Format',
    png: { name: 'PNG', about: 'One picture of the plan and its readings, to send in a chat.' },
    pdf: { name: 'PDF', about: 'The full report for a client, with all 32 padas and their stretches of wall.' },
    svg: { name: 'SVG', about: 'One sheet with the grid as vectors, to open in a browser or a drawing program.' },
    json: {
      name: 'JSON',
      about: 'Your marks and their analysis as data for other software, without the plan’s image.',
    },
  },
  pageSize: { title: 'Page size', a4: 'A4', letter: 'Letter' },
  notes: 'Include notes',
  legend: 'Include legend',
  always: 'Every report carries the disclaimer. Its layers and language are those chosen in Analysis.',
  cutShort: 'Not everything fits in one picture. What is cut short ends with “continued in the PDF”.',
  action: 'Export {{format}}',
  step: { drawing: 'Drawing the report…', saving: 'Saving the file…', sharing: 'Sharing…' },
  saved: 'Exported “{{fileName}}”.',
  printed: 'The report went to the print dialog. Choose “Save as PDF” there.',
  failed: {
    planMissing: 'The plan’s image is missing from this device, so only JSON can be exported.',
    drawing: 'The report could not be made, and nothing was saved. Free some storage and try again.',
    saving: 'The report could not be saved. The device’s storage may be full: free some and try again.',
    sharing: 'The report was made, but the share sheet did not open. Try again.',
  },
} as const;
