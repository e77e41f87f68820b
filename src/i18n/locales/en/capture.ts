export const capture = {
  takePhoto: 'Take photo',
  retake: 'Retake',
  usePhoto: 'Use photo',
  useAnyway: 'Use anyway',
  torchOn: 'Turn the torch on',
  torchOff: 'Turn the torch off',
  photoTaken: 'The photo you took',
  latestPhoto: 'Latest photo',
  seriesCount: '{{count}} of {{maxCount}} saved',
  captureFailed: 'The camera did not take the photo. Try again.',
  ninShapes: { card: 'Card', strip: 'Paper slip' },
  instructions: {
    card: { title: 'Fit the card inside the frame', message: 'Lay it flat, out of direct sun' },
    strip: { title: 'Fit the slip inside the frame', message: 'Lay it flat, out of direct sun' },
    page: { title: 'Fit the page inside the frame', message: 'Smooth it out and tap to focus' },
    face: { title: 'Fit their face inside the oval', message: 'Facing the light, no sunglasses' },
    series: { title: 'Show their work', message: 'Take several photos in a row' },
    full: { title: 'Show what you see', message: 'Tap the picture to focus' },
  },
  qualityResults: {
    blurry: { title: 'This photo looks blurry', message: 'Hold still and tap the text to focus.' },
    dark: { title: 'This photo is too dark', message: 'Move into the light or use the torch.' },
    document: {
      title: 'This photo looks clear',
      message: 'Check that no glare hides the details.',
    },
    face: { title: 'Is their face clear?', message: 'The reviewer compares it with the ID.' },
    full: { title: 'Use this photo?', message: 'Check that it shows what you need.' },
  },
  defects: { blurry: 'Blurry', dark: 'Dark' },
  fromLibrary: 'Past work',
  sharp: 'Sharp',
  goodLight: 'Good light',
  allowCamera: 'Allow camera',
  failures: {
    denied: {
      title: 'Tabbas needs the camera',
      message: 'Photos are kept inside the app and never appear in your gallery.',
    },
    blocked: {
      title: 'Camera access is off',
      message: 'To take photos, open settings and allow Tabbas to use the camera.',
    },
    unavailable: {
      title: 'This phone has no camera',
      message: 'Photos must be taken on site. Ask operations for a phone with a working camera.',
    },
    failed: {
      title: 'The camera is not working',
      message: 'Close other apps that use it and retry. If it is faulty, tell operations.',
    },
  },
} as const;
