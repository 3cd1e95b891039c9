import type { dashboard as english } from '../en/dashboard';

export const dashboard: typeof english = {
  commissionInShops_zero: 'Commissie',
  commissionInShops_one: 'Commissie in 1 winkel',
  commissionInShops_other: 'Commissie in {{count}} winkels',
  atWork: '{{count}}\u00a0aan het werk',
  offlineTitle: 'Maak verbinding met internet om uw winkels te laden',
  outdated:
    'Dit zijn niet de cijfers van vandaag. Ze worden bijgewerkt zodra de server bereikbaar is.',
  shops: 'Winkels',
  live: 'Live',
  updatedAt: 'Bijgewerkt {{time}}',
  shop: {
    openCashBook: 'Kasboek van {{shop}}',
    lastCount: 'Geteld {{amount}} om {{time}}',
    earlierCount: 'Geteld {{amount}}, {{time}}',
    notCounted: 'Nog niet geteld',
    flagged: '{{count}} nakijken',
    openFlagged: '{{count}} nakijken bij {{shop}}',
    allGood: 'Kas klopt',
    addStartingCash: 'Startgeld invullen',
    openShifts: 'Open shifts',
    closedShifts: 'Afgesloten',
  },
  myShift: {
    title: 'Mijn shift',
    clockIn: 'Werkt u zelf mee? Klok hier in.',
  },
  firstShop: {
    title: 'Voeg uw eerste winkel toe',
    message: 'Shifts, kas en uitgaven worden per winkel bijgehouden.',
    action: 'Winkel toevoegen',
  },
  noAssignedShop: {
    title: 'Nog geen winkel',
    message: 'Vraag de eigenaar om u aan een winkel te koppelen.',
  },
  inviteStaff: {
    title: 'Personeel uitnodigen',
    message:
      'Uw medewerkers klokken in en tellen de kas op hun eigen telefoon. U ziet het hier meteen.',
  },
};
