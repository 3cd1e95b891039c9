import type { employee as english } from '../en/employee';

export const employee: typeof english = {
  greeting: 'Hallo, {{name}}',
  chooseShop: 'Waar werkt u vandaag?',
  otherShop: 'Andere winkel kiezen',
  clockIn: 'Inklokken',
  clockInAt: 'Inklokken bij {{shopName}}',
  clockedIn: 'Ingeklokt',
  clockedInAt: 'Ingeklokt bij {{shopName}}',
  atWork: 'Aan het werk in {{shopName}}',
  since: 'Sinds {{time}}',
  view: 'Bekijken',
  viewShift: 'Naar deze shift',
  overdueTitle: 'Langer dan 24 uur open',
  noShop: {
    title: 'Nog geen winkel',
    message:
      'Vraag de eigenaar of een manager om u aan een winkel te koppelen. Daarna kunt u hier inklokken.',
    ownerMessage: 'Voeg een winkel toe bij Personeel. Daarna kunt u hier inklokken.',
    check: 'Opnieuw controleren',
  },
  openShift: {
    start: {
      message:
        'Aan het eind vult u de bedragen in, telt u de kas en maakt u een foto van de commissiestaat.',
      action: 'Shift afsluiten',
    },
    resume: {
      message:
        'Wat u heeft ingevuld staat op deze telefoon. Uw shift blijft open tot u de telling verstuurt.',
      action: 'Verder met afsluiten',
    },
    overdue: {
      message:
        'De eigenaar of een manager moet deze shift afsluiten. Geef door hoe laat u bent gestopt. Heeft niemand de kas daarna gebruikt? Dan kunt u nu tellen: uw telling wordt later verstuurd.',
      action: 'Kas tellen',
    },
  },
  unsentCount: {
    title: 'Uw telling is niet verstuurd',
    message:
      'Uw shift bij {{shopName}} ({{time}}) is afgesloten voordat u klaar was. U kunt uw telling nog versturen.',
    finish: 'Afmaken',
    discardTitle: 'Deze telling weggooien?',
    discardMessage: 'De bedragen en de foto worden voorgoed van deze telefoon gewist.',
  },
  cashMovement: {
    title: 'Geld in of uit de kas',
    subtitle: 'Storting, wisselgeld of betaling',
  },
  corrections: {
    open: 'Correctie wacht op antwoord',
    approved: 'Correctie goedgekeurd',
    rejected: 'Correctie afgewezen: {{reason}}',
  },
  hours: {
    title: 'Uw uren',
    total: '{{hours}} uur',
    shiftCount_one: '1 shift',
    shiftCount_other: '{{count}} shifts',
    timesheetHint: 'Tik op een periode voor de urenstaat als PDF.',
    unavailable: 'Uw uren konden niet worden geladen.',
  },
  history: {
    ownTitle: 'Mijn shifts',
    duration: '{{times}} · {{hours}}\u00a0u',
    earlierOfflineTitle: 'Maak verbinding om eerdere shifts te laden',
    timesheet: 'Mijn urenstaat',
    emptyTitle: 'Nog geen shifts',
    emptyMessage: 'Elke shift die u werkt komt hier te staan, met de uren en de telling.',
    goToShift: 'Naar inklokken',
    offlineTitle: 'Maak verbinding om uw shifts te laden',
  },
};
