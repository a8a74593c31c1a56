export const importWords = {
  source: {
    title: 'Import a plan',
    caption: 'It stays on this device',
    photos: { label: 'Photos', description: 'A photo or a screenshot of the plan' },
    files: { label: 'Files', description: 'A PDF, an image or a backup' },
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
  restartFirst:
    '{{refusal}} On this version of Android, close the app fully and open it again before you try another PDF.',
  refusal: {
    photosUnavailable:
      'Your photos could not be opened. Allow this app to use photos in the phone’s Settings, or choose the plan from Files.',
    filesUnavailable: 'The file could not be fetched. If it is in a cloud drive, save it to this device first.',
    empty: 'This file is empty. Download it again, or ask for another copy.',
    tooLarge: 'This file is larger than {{megabytes}} MB. Save the plan’s page on its own, or use a smaller copy.',
    tooManyPixels: 'This image is larger than {{megapixels}} megapixels. Use a smaller copy.',
    tooFewPixels: 'This image is only a few pixels across, too small to show a plan. Use a larger copy.',
    notAPlan: 'This file is not a PDF or an image that the app can read. Save the plan as a PDF, JPEG or PNG.',
    otherPicture:
      '{{format}} images cannot be imported. Save this one as a JPEG or PNG, or take a screenshot of the plan.',
    drawing: '{{format}} drawings cannot be imported. Ask for a PDF, or export one from the drawing program.',
    document: 'Word, PowerPoint and Excel files cannot be imported. Save this one as a PDF.',
    archive: 'This is a {{format}} archive. Unpack it, then choose the plan inside.',
    webPage: 'This file is a web page. Save the plan’s image or PDF from the page, or take a screenshot.',
    jsonReport:
      'This is a JSON report, which holds no image of the plan. To move plans between devices, use “Back up all plans” in Settings.',
    noDecoder: 'This browser or phone cannot open this {{format}} image. Save it as a JPEG or PNG first.',
    damaged: 'This file is damaged or incomplete. Download it again, or ask for another copy.',
    encrypted: 'This PDF is password-protected. Save a copy without the password, or take a screenshot of the plan.',
    blankImage:
      'This image comes out blank. Its lines may be white on a transparent background: save it with dark lines, or take a screenshot.',
    blankPage:
      'This page comes out blank. If it should show a plan, the PDF is damaged: download it again, or ask for another copy.',
    needsFullApp:
      'PDF import needs the full app, and does not work in Expo Go. Import a screenshot of the plan instead.',
    failed: 'The plan could not be prepared. Free some storage on this device and try again, or use another copy.',
  },
} as const;
