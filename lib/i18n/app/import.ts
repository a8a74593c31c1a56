export const importWords = {
  source: {
    title: 'Import a plan',
    caption: 'It stays on this device',
    photos: { label: 'Photos', description: 'A photo or a screenshot of the plan' },
    files: { label: 'Files', description: 'A PDF, or a JPEG, PNG or HEIC image' },
    advice:
      'Up to {{megabytes}} MB. To photograph a paper plan, lay it flat and hold the phone straight above it, so that its angles stay true.',
  },
  working: {
    checking: 'Checking the file',
    image: 'Preparing the image',
    pdf: 'Opening the PDF',
    page: 'Drawing page {{page}}',
  },
  pages: {
    title: 'Choose a page',
    caption: '{{pages}} pages · {{name}}',
    page: 'Page {{page}}',
    anotherFile: 'Choose another file',
  },
  naming: {
    title: 'Name the project',
    name: 'Name',
    untitled: 'Untitled plan',
    preview: 'Preview of the plan',
    size: '{{width}} × {{height}} px',
    pageAndSize: 'Page {{page}} · {{width}} × {{height}} px',
    changePage: 'Change page',
    create: 'Create project',
    saveFailed: 'The project could not be saved. The device’s storage may be full: free some space, then try again.',
  },
  refusal: {
    photosUnavailable:
      'Your photos could not be opened. Allow this app to use photos in the phone’s Settings, or choose the plan from Files.',
    filesUnavailable: 'The file could not be fetched. If it is in a cloud drive, save it to this device first.',
    empty: 'This file is empty. Download it again, or ask for another copy.',
    tooLarge: 'This file is larger than {{megabytes}} MB. Save the plan’s page on its own, or use a smaller copy.',
    tooManyPixels: 'This image is larger than {{megapixels}} megapixels. Use a smaller copy.',
    notAPlan: 'This file is not a JPEG, PNG, HEIC or PDF. Save the plan in one of those formats.',
    damaged: 'This file is damaged or incomplete. Download it again, or ask for another copy.',
    encrypted: 'This PDF is password-protected. Save a copy without the password, or take a screenshot of the plan.',
    heicUnsupported: 'This browser or phone cannot open this HEIC photo. Save it as a JPEG or PNG first.',
    needsFullApp:
      'PDF import needs the full app, and does not work in Expo Go. Import a screenshot of the plan instead.',
    failed: 'The plan could not be prepared. Free some storage on this device and try again, or use another copy.',
  },
} as const;
