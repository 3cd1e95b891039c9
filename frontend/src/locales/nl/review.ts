import type { review as english } from '../en/review';

export const review: typeof english = {
  title: 'Na te kijken',
  shiftCount_one: '1 shift nakijken',
  shiftCount_other: '{{count}} shifts nakijken',
  itemCount_one: '1 punt nakijken',
  itemCount_other: '{{count}} punten nakijken',
  open: 'Bekijken',
  nextItem: 'Volgend punt',
  allClear: {
    title: 'Niets na te kijken',
    summary: 'Verschillen ziet u hier meteen.',
    message:
      'Hier ziet u kasverschillen, shifts die open blijven staan, geld uit de kas en verzoeken om een correctie.',
  },
  offlineTitle: 'Maak verbinding met internet om te zien wat u moet nakijken',
  ownItem: 'Wacht op de eigenaar of een andere manager',
  confirmMovement: 'Te bevestigen: {{type}}',
  short: '{{amount}} tekort',
  over: '{{amount}} over',
  reasons: {
    flagged: 'Kasverschil',
    explained: 'Verschil verklaard',
    late_count: 'Telling kwam later',
    reconciled_after_review: 'Gewijzigd na controle',
    force_closed: 'Afgesloten zonder telling',
    time_replaced: 'Telefoontijd klopte niet',
    overlapping: 'Shifts overlappen',
    adjusted_outside_tolerance: 'Te groot verschil na correctie',
    open_too_long: 'Langer dan 12 uur open',
    unconfirmed_movement: 'Te bevestigen',
    correction_requested: 'Correctie gevraagd',
  },
};
