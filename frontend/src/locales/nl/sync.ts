import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  title: 'Nog te versturen',
  banner: {
    offline_zero: 'Geen internet. Uw werk blijft bewaard.',
    offline_one: 'Geen internet. 1 item is op deze telefoon bewaard.',
    offline_other: 'Geen internet. {{count}} items zijn op deze telefoon bewaard.',
    unreachable_zero: 'De server antwoordt niet. Uw werk blijft op deze telefoon bewaard.',
    unreachable_one: 'De server antwoordt niet. 1 item is op deze telefoon bewaard.',
    unreachable_other: 'De server antwoordt niet. {{count}} items zijn op deze telefoon bewaard.',
    waiting_one: '1 item is nog niet verstuurd',
    waiting_other: '{{count}} items zijn nog niet verstuurd',
    failed_one: '1 item kon niet worden verstuurd',
    failed_other: '{{count}} items konden niet worden verstuurd',
    view: 'Bekijken',
  },
  kinds: {
    clock_in: 'Inklokken',
    close: 'Shift afsluiten',
    expense: 'Uitgave',
    cash_movement: 'Kasboeking',
  },
  intro:
    'Dit is op deze telefoon bewaard en wordt vanzelf verstuurd zodra de server bereikbaar is.',
  emptyTitle: 'Alles is verstuurd',
  emptyMessage: 'Wat u zonder internet doet, wacht hier tot het is verstuurd.',
  sendNow: 'Nu versturen',
  sending: 'Wordt verstuurd…',
  uploading: 'Foto versturen, {{percentage}}%',
  attempts_one: '1 keer geprobeerd.',
  attempts_other: '{{count}} keer geprobeerd.',
  waitingForClockIn: 'Wacht tot het inklokken van deze shift is verstuurd.',
  waitingForConnection: 'Nog geen verbinding met de server.',
  waitingForServer: 'De server kan dit nu niet aannemen.',
  waitingForTurn: 'Wacht op de items hierboven.',
  sentAfterForceClose:
    'Dit wordt vanzelf verstuurd zodra de eigenaar of een manager de open shift heeft afgesloten.',
  shareAsText: 'Delen als tekst',
  provisionalDifference: 'Voorlopig kasverschil',
  newPhoto: {
    title: 'Nieuwe foto maken',
    cameraRefused:
      'Geef de camera toegang om de foto te vervangen. Uw bedragen blijven op deze telefoon.',
  },
  unreadable: {
    title: 'Onleesbaar item',
    message:
      'Deze versie van de app kan dit niet lezen. Het blijft op deze telefoon staan. Werk de app bij of deel het met de eigenaar.',
  },
  discard: {
    title: 'Dit voorgoed weggooien?',
    message:
      'Het wordt van deze telefoon verwijderd en is niet terug te halen. Deel het eerst als tekst als de eigenaar het nog nodig heeft.',
    clockInMessage:
      'Het wordt van deze telefoon verwijderd en is niet terug te halen. De telling en kasboekingen van deze shift kunnen dan niet meer worden verstuurd.',
  },
  toast: {
    synced: 'Alles is verstuurd',
    failed: '{{kind}}: niet verstuurd. {{reason}}',
  },
  shareText: {
    heading: 'Kasklaar: {{kind}}, niet verstuurd',
    clockIn: 'Ingeklokt',
    note: 'Notitie',
  },
  reminder: {
    title: 'Uw shift staat nog open',
    body: 'U heeft 12 uur geleden ingeklokt bij {{shopName}}. Sluit uw shift af als u klaar bent.',
    channelName: 'Herinneringen aan uw shift',
  },
};
