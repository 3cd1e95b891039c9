import type { closeShift as english } from '../en/closeShift';

export const closeShift: typeof english = {
  title: 'Shift afsluiten',
  progress: 'Stap {{number}} van {{total}} · {{name}}',
  steps: {
    float: 'Beginkas',
    figures: 'Commissie en saldo',
    count: 'Kas tellen',
    photo: 'Foto van de commissiestaat',
    summary: 'Controleren en versturen',
  },
  draftNotSaved:
    'Deze telefoon kan niet opslaan wat u invult. Blijf op dit scherm en maak ruimte vrij.',
  submitted: 'Uw telling is opgeslagen',
  float: {
    carried: 'Overgenomen van de laatste telling bij {{shopName}}. U kunt dit niet wijzigen.',
    firstCount: 'Dit is de eerste telling bij {{shopName}}. U kunt de beginkas niet wijzigen.',
    counted: 'Geteld {{time}}',
    provisional:
      'Dit is het laatste bedrag op deze telefoon. Het wordt gecontroleerd als uw telling is verstuurd.',
    followsUncounted:
      'De shift vóór de uwe is zonder telling afgesloten. De omzet daarvan zit niet in dit bedrag.',
    unknownTitle: 'Beginkas niet geladen',
    unknownMessage:
      'U kunt gewoon tellen en afsluiten. De beginkas wordt ingevuld als uw telling is verstuurd.',
  },
  figures: {
    commissionHelp: 'Wat de winkel in deze shift heeft verdiend.',
    balanceHelp:
      'Verkoop min uitbetalingen aan klanten sinds de vorige telling ({{time}}). Trek commissie en geld uit de kas er niet van af.',
    balanceHelpWithoutCount:
      'Verkoop min uitbetalingen aan klanten. Trek commissie en geld uit de kas er niet van af.',
  },
  count: {
    quantity: 'Biljetten van SRD {{denomination}}',
    increase: 'Eén meer van SRD {{denomination}}',
    decrease: 'Eén minder van SRD {{denomination}}',
    invalidQuantity: 'Vul het aantal biljetten in, van 0 tot en met 9999.',
    hint: 'Tik op een aantal om het te typen. Biljetten van SRD 1 en 2,50 tellen als munten.',
    total: 'Geteld',
  },
  photo: {
    title: 'Commissiestaat',
    hint: 'Maak een foto om verder te gaan.',
    refusedHint: 'Sta de camera toe en maak een foto om verder te gaan.',
    refusedMessage:
      'Om uw shift af te sluiten is een foto van de commissiestaat nodig. Uw telling is bewaard.',
    retake: 'Opnieuw',
    keep: 'Gemaakte foto houden',
  },
  summary: {
    withinTolerance: 'Kas klopt ({{tolerance}} toegestaan)',
    short: 'Tekort ({{tolerance}} toegestaan)',
    over: 'Over ({{tolerance}} toegestaan)',
    provisional: 'Voorlopig, tot uw telling is verstuurd',
    differenceUnknown: 'Het kasverschil volgt als uw telling is verstuurd.',
    unknown: 'Niet geladen',
    overHint: 'Goed geteld? Verstuur het. Misschien is een eerdere telling nog niet binnen.',
    countAgain: 'Opnieuw tellen',
    recount: 'Hertellen',
    editFigures: 'Commissie en saldo wijzigen',
    notePlaceholder: 'Moet de eigenaar iets weten?',
    shiftEnded: 'Deze shift is intussen afgesloten. Verstuur uw telling om die toe te voegen.',
    overdue:
      'Deze shift duurt langer dan 24 uur. Uw telling wacht op deze telefoon tot de eigenaar of een manager de shift heeft afgesloten.',
    countedSince:
      'Iemand heeft deze kas geteld nadat u begon ({{time}}). Controleer uw saldo en uw telling.',
  },
  longShift: {
    title: 'Langer dan 16 uur',
    message:
      'Uw shift loopt sinds {{time}}, dat is {{hours}}. Bent u eerder gestopt? Verstuur dan nu en vraag een correctie aan bij Mijn shifts.',
    confirm: 'Toch versturen',
  },
};
