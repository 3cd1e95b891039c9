import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Instellingen',
  language: 'Taal',
  appearance: 'Weergave',
  appearances: { system: 'Systeem', light: 'Licht', dark: 'Donker' },
  preferenceNotSaved: 'Deze keuze kon niet worden opgeslagen en geldt tot u de app sluit.',
  business: {
    title: 'Bedrijf',
    name: 'Naam van het bedrijf',
    toleranceHelp:
      'Is het tekort of overschot groter dan dit bedrag, dan krijgt de shift de status Nakijken. Afgesloten shifts houden hun status.',
    saved: 'Bedrijfsinstellingen opgeslagen',
  },
  records: 'Administratie',
  auditLog: { title: 'Logboek', summary: 'Wie heeft wat gewijzigd, en wanneer' },
  signOut: {
    action: 'Uitloggen',
    title: 'Uitloggen terwijl niet alles is verstuurd?',
    message_one:
      '{{count}} item is nog niet verstuurd. Het blijft op deze telefoon en wordt verstuurd als u hier weer inlogt.',
    message_other:
      '{{count}} items zijn nog niet verstuurd. Ze blijven op deze telefoon en worden verstuurd als u hier weer inlogt.',
    confirm: 'Toch uitloggen',
  },
  leave: {
    action: 'Bedrijf verlaten',
    title: '{{name}} verlaten?',
    message:
      'U heeft dan direct geen toegang meer. Uw shifts blijven in de administratie staan. Alleen een eigenaar of manager kan u weer toegang geven.',
    hasUnsentWork: 'Verstuur eerst wat nog op deze telefoon staat, of gooi het weg.',
    hasOpenShift: 'Sluit eerst uw shift af.',
    confirm: 'Verlaten',
    done: 'U heeft {{name}} verlaten',
  },
  version: 'Kasklaar {{version}}',
};
