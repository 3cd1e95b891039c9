import type { cashBook as english } from '../en/cashBook';

export const cashBook: typeof english = {
  title: 'Kasboek',
  inTill: 'In kas volgens het kasboek',
  sinceCount: 'Verkopen na de laatste telling ({{time}}) zitten hier niet in.',
  neverCounted: 'Deze kas is nog niet geteld.',
  record: 'Geld boeken',
  addStartingCash: 'Startgeld invullen',
  emptyTitle: 'Dit kasboek is nog leeg',
  emptyMessage: 'Zit er al geld in de kas? Voeg het eerst toe, zodat de eerste telling klopt.',
  count: 'Kas geteld',
  countDifference: 'Kasverschil {{amount}}',
  runningAmount: 'In kas {{amount}}',
  unconfirmed: 'Niet bevestigd',
  voidedWithReason: 'Ongeldig: {{reason}}',
  expenseEdited: 'De uitgave is gewijzigd',
  takingsCounted: 'De shift is alsnog geteld',
  movement: {
    title: 'Kasboeking',
    recordedBy: 'Geboekt door',
    unconfirmedHint: 'Dit telt al mee in de kas. Bevestig het als het klopt, of maak het ongeldig.',
    ownUnconfirmedHint: 'U heeft dit geboekt, dus de eigenaar of een andere manager bevestigt het.',
    ownFloatHint:
      'Dit raakt uw eigen telling. Alleen de eigenaar of een andere manager kan het ongeldig maken.',
    fromAdjustment: 'Geboekt bij een correctie op een telling.',
    paymentHint:
      'Was het een betaling? Voeg die ook toe als uitgave, met ‘Uit de kas betaald’ uit. Anders gaat het geld er twee keer af.',
    openExpense: 'Uitgave openen',
    confirmed: 'Kasboeking bevestigd',
    voidTitle: 'Deze kasboeking ongeldig maken?',
    voidMessage:
      'De boeking blijft doorgestreept in het kasboek staan en telt niet meer mee in de kas. U kunt dit niet terugdraaien.',
    voided: 'Kasboeking ongeldig gemaakt',
  },
  form: {
    type: 'Wat is er gebeurd?',
    typeHints: {
      cash_in: 'Geld erbij, zoals wisselgeld',
      cash_out: 'Geld eruit, voor de kluis of een betaling',
      bank_deposit: 'Geld naar de bank gebracht',
    },
    startingCashNote: 'Startgeld',
    startingCashHint: 'Het geld dat voor de eerste shift in de kas zit.',
    takingsNote: 'Opbrengst niet getelde shift',
    takingsHint: 'Het saldo van de shift die niet is geteld, volgens de commissiestaat.',
    confirmationHint: 'Dit telt meteen mee. De eigenaar of een manager bevestigt het later.',
    expenseHint: 'Iets betaald? Voeg het toe als uitgave, zodat het meetelt in het resultaat.',
    saved: 'Opgeslagen in het kasboek',
  },
  time: {
    label: 'Wanneer?',
    choiceHint:
      'Het moment bepaalt bij welke telling dit hoort. Een verkeerd moment geeft een onterecht kasverschil.',
    now: 'Zojuist',
    recorded: 'Zoals geboekt, {{time}}',
    beforeCount: 'Voor de telling van {{time}}',
    picked: 'Op een ander moment',
    day: 'Dag',
    correctsCount: 'De kas is daarna geteld. Het kasverschil van die telling wordt gecorrigeerd.',
    choiceRequired: 'Kies wanneer het geld uit de kas ging.',
    inFuture: 'Dit tijdstip ligt in de toekomst.',
  },
};
