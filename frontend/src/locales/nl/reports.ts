import type { reports as english } from '../en/reports';

export const reports: typeof english = {
  offlineTitle: 'Maak verbinding met internet om rapporten te laden',
  previous: {
    day: 'Vorige dag',
    week: 'Vorige week',
    month: 'Vorige maand',
  },
  next: {
    day: 'Volgende dag',
    week: 'Volgende week',
    month: 'Volgende maand',
  },
  previousResult: {
    day: 'De dag ervoor',
    week: 'Hele week ervoor',
    month: 'Hele maand ervoor',
  },
  change: 'Verandering {{amount}}',
  differenceBeforeAdjustments: 'Vóór correcties was het kasverschil {{amount}}.',
  expensesByCategory: 'Uitgaven per categorie',
  measure: 'Toon in de grafiek',
  grouping: 'Indeling van de grafiek',
  byDay: 'Per dag',
  byShop: 'Per winkel',
  noShifts:
    'Geen afgesloten shifts in deze periode. U ziet cijfers zodra iemand een shift afsluit.',
  share: {
    title: 'Rapport delen',
    copied: 'Rapport gekopieerd',
    netResultByShop: 'Nettoresultaat per winkel',
  },
  staff: {
    title: 'Personeelsrapport',
    description: 'Uren, loonkosten en kasverschillen per persoon',
    shiftCount_one: '{{count}} shift',
    shiftCount_other: '{{count}} shifts',
    openShifts_one: '1 shift staat nog open. Die uren tellen nog niet mee.',
    openShifts_other: '{{count}} shifts staan nog open. Die uren tellen nog niet mee.',
    sundayHours: 'Op zondag',
    overtimeHours: 'Boven 8,5 uur',
    differencePerDay: 'Kasverschil per dag',
    shortDays_one: 'Tekort op {{shortDayCount}} van {{count}} dag',
    shortDays_other: 'Tekort op {{shortDayCount}} van {{count}} dagen',
    emptyTitle: 'Nog geen uren',
    emptyMessage:
      'Niemand heeft in deze periode een shift afgesloten. Kies een andere periode of winkel.',
  },
};
