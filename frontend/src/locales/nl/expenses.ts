import type { expenses as english } from '../en/expenses';

export const expenses: typeof english = {
  add: 'Uitgave toevoegen',
  total: 'Totaal · {{period}}',
  totalIncludesQueued: 'Inclusief {{amount}} dat nog niet is verstuurd.',
  emptyTitle: 'Geen uitgaven in deze periode',
  emptyMessage: 'Voeg huur, stroom en andere kosten toe, zodat uw nettoresultaat compleet is.',
  offlineTitle: 'Maak verbinding met internet om uitgaven te laden',
  queuedOnly: 'Dit zijn alleen de uitgaven op deze telefoon. De rest kon niet worden geladen.',
  receipt: 'Foto van de bon',
  paidFromTill: 'Uit de kas betaald',
  fromTill: 'Uit\u00a0de\u00a0kas',
  form: {
    addTitle: 'Nieuwe uitgave',
    editTitle: 'Uitgave wijzigen',
    repeatTitle: 'Uitgave herhalen',
    repeatHint: 'Een kopie van de uitgave van {{date}}, met de datum van vandaag.',
    repeatTillHint:
      'Een kopie van de uitgave van {{date}}, met de datum van vandaag en weer uit de kas betaald.',
    restored: 'Dit had u eerder ingevuld. Het is nog niet opgeslagen.',
    editNeedsConnection:
      'Voor het opslaan van een wijziging is internet nodig. Uw invoer blijft staan.',
    tillHint: 'Verlaagt de volgende beginkas',
    tillTime: 'Wanneer ging het geld uit de kas?',
    receiptOptional: 'Niet verplicht',
    addReceipt: 'Foto van de bon toevoegen',
    retake: 'Opnieuw',
    retakeReceipt: 'Foto van de bon opnieuw maken',
    removeReceipt: 'Foto van de bon verwijderen',
    cameraRefused:
      'Sta de camera toe om de bon te fotograferen, of ga terug en sla de uitgave op zonder foto.',
    save: 'Uitgave opslaan',
    saved: 'Uitgave opgeslagen',
  },
  detail: {
    title: 'Uitgave',
    paidAt: 'Ja, {{time}}',
    bookedAt: 'Geboekt',
    notFromTill: 'Nee',
    changes: 'Wijzigingen',
    repeat: 'Herhalen voor deze maand',
    voidTitle: 'Deze uitgave ongeldig maken?',
    voidMessage:
      'De uitgave blijft doorgestreept in de lijst staan en telt in geen enkel totaal meer mee. U kunt dit niet terugdraaien.',
    voidTillMessage:
      'De uitgave blijft doorgestreept in de lijst staan en telt in geen enkel totaal meer mee. Het bedrag telt weer mee als geld in de kas. U kunt dit niet terugdraaien.',
    voided: 'Uitgave ongeldig gemaakt',
  },
};
