export const capture = {
  tip: {
    setup: 'Fit in the whole setup, the floor and your fuel.',
    diagnose: 'Stand back. Fit in the whole opening and the floor.',
  },
  flashOn: 'Turn flash on',
  flashOff: 'Turn flash off',
  shutter: 'Take photo',
  addFromLibrary: 'Add photo from library',
  chooseFromLibrary: 'Choose from library',
  adding: 'Adding photo',
  tally: '{{number}} of {{total}} photos',
  symptoms: 'What is wrong?',
  fuels: 'Fuel on hand',
  hint: 'Hint from your log: {{method}}',
  confirmedSetup: 'Confirmed by you: {{setup}}',
  remove: 'Remove “{{label}}”',
  analyze: 'Analyze',
  consent: 'Analyze sends your photos to an AI service.',
  offline: 'Analysis needs a connection. Guides work offline.',
  denied: {
    title: 'Ingle can’t use the camera',
    body: 'It needs a photo to see your fireplace, stove or fire pit. Allow the camera in settings, or use a photo you already have.',
  },
  unavailable: {
    title: 'No camera is available',
    body: 'Another app may be using it, or this device has none. A photo from your library works just as well.',
  },
};
