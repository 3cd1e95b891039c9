import type { camera as english } from '../en/camera';

export const camera: typeof english = {
  takePhoto: 'Foto maken',
  torchOn: 'Lampje aanzetten',
  torchOff: 'Lampje uitzetten',
  captureFailed: 'De foto is niet gelukt. Probeer het opnieuw.',
  refusedTitle: 'Geen toegang tot de camera',
  allow: 'Camera toestaan',
  mountErrorTitle: 'De camera start niet',
  mountErrorMessage: 'Sluit andere apps die de camera gebruiken en probeer het opnieuw.',
};
