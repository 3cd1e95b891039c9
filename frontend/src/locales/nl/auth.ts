import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  tagline: 'Kas, uren en uitgaven.\nAl uw winkels, zonder papier.',
  signIn: {
    title: 'Inloggen',
    message: 'Wij mailen u een code van 6 cijfers.\nEen wachtwoord is niet nodig.',
    submit: 'Code versturen',
  },
  verify: {
    title: 'Kijk in uw e-mail',
    message: 'Vul de code in die is verstuurd naar\n{{email}}',
    code: 'Inlogcode',
    checking: 'De code wordt gecontroleerd',
    paste: 'Code plakken',
    nothingToPaste: 'Kopieer eerst de code van 6 cijfers uit de e-mail.',
    resend: 'Nieuwe code versturen',
    resent: 'Er is een nieuwe code onderweg. Kijk ook bij uw ongewenste e-mail.',
    changeEmail: 'E-mailadres wijzigen',
  },
  createBusiness: {
    tagline: 'Twee namen en u kunt beginnen.',
    title: 'Maak uw bedrijf aan',
    businessName: 'Naam van het bedrijf',
    shopName: 'Eerste winkel',
    ownName: 'Uw naam (niet verplicht)',
    ownNameHelp: 'Uw personeel ziet die bij uw correcties.',
    currency: 'Bedragen zijn in Surinaamse dollars.',
    submit: 'Bedrijf aanmaken',
    inviteTitle: 'Werkt u in een winkel?',
    inviteMessage: 'Vraag de eigenaar om een uitnodiging voor\n{{email}}',
    checkInvite: 'Uitnodiging zoeken',
    noInvite: 'Er is nog geen uitnodiging voor dit adres.',
  },
  offlineTitle: 'Maak verbinding met internet om uw account te laden',
};
