export const camera = {
  takePhoto: 'Take photo',
  torchOn: 'Turn the torch on',
  torchOff: 'Turn the torch off',
  captureFailed: 'The photo could not be taken. Try again.',
  refusedTitle: 'Camera access is off',
  allow: 'Allow the camera',
  mountErrorTitle: 'The camera did not start',
  mountErrorMessage: 'Close other apps that use the camera and try again.',
};
