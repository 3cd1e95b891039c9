import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  offline: 'Geen verbinding met de server. Controleer uw internet en probeer het opnieuw.',
  timeout: 'De server antwoordde niet op tijd. Probeer het opnieuw.',
  storage_failed:
    'Opslaan op deze telefoon is niet gelukt. Maak ruimte vrij en probeer het opnieuw.',
  photo_missing: 'De foto staat niet meer op deze telefoon.',
  unknown: 'Er ging iets mis. Probeer het opnieuw.',
  session_expired: 'U bent uitgelogd. Log opnieuw in om verder te gaan.',
  access_revoked: 'U heeft geen toegang meer',

  https_required: 'De verbinding met de server is niet beveiligd. Meld dit aan de eigenaar.',
  invalid_token: 'Log opnieuw in om verder te gaan.',
  invalid_code: 'Die code klopt niet of is verlopen.',
  forbidden: 'U heeft geen toegang meer',
  not_found: 'Dit is niet gevonden, of u kunt het niet meer inzien.',
  method_not_allowed: 'Dit kan niet met deze versie van de app. Werk de app bij.',
  open_shift_exists: 'U heeft al een open shift',
  shift_already_closed: 'Deze shift is al afgesloten.',
  member_exists: 'Dit e-mailadres hoort al bij iemand van het personeel.',
  invite_not_pending: 'Deze uitnodiging is al aangenomen of ingetrokken.',
  already_voided: 'Dit is al ongeldig gemaakt.',
  request_already_decided: 'Iemand heeft dit verzoek al beantwoord.',
  body_too_large: 'Dit is te groot om te versturen.',
  photo_too_large: 'De foto is te groot. Maak de foto opnieuw.',
  not_a_jpeg: 'De foto kon niet worden gelezen. Maak de foto opnieuw.',
  validation_error:
    'De server heeft de invoer niet aangenomen. Controleer die en probeer het opnieuw.',
  shop_not_assigned: 'U bent niet aan deze winkel gekoppeld. Vraag het de eigenaar of een manager.',
  shop_inactive:
    'Deze winkel is niet meer actief. De eigenaar of een manager kan hem weer activeren.',
  shift_too_long:
    'Deze shift duurt langer dan 24 uur. De eigenaar of een manager moet hem afsluiten.',
  shift_still_open: 'Deze shift is nog open en moet eerst worden afgesloten.',
  shift_not_counted: 'Deze shift is afgesloten zonder telling. Alleen de uren zijn te corrigeren.',
  self_approval_forbidden:
    'Dit raakt uw eigen shift of telling. Vraag de eigenaar of een andere manager om het te doen.',
  last_owner_required: 'Het bedrijf heeft een eigenaar nodig. Maak eerst iemand anders eigenaar.',
  adjusted_value_negative: 'Na deze correctie zou de uitkomst onder 0 komen.',
  movement_outside_shift: 'U kunt alleen geld boeken tijdens uw eigen shift, in die winkel.',
  movement_linked_to_expense: 'Dit hoort bij een uitgave. Wijzig de uitgave of maak die ongeldig.',
  time_out_of_range: 'Die datum of tijd kan hier niet. Kies een andere.',
  date_range_too_long: 'Kies een periode van hoogstens twee jaar.',
  sign_in_locked: 'Te vaak een verkeerde code. Wacht een paar minuten en probeer het opnieuw.',
  rate_limited: 'Te veel pogingen. Wacht een paar minuten en probeer het opnieuw.',
  internal_error: 'De server heeft een storing. Probeer het zo opnieuw.',
  database_unavailable: 'De server is tijdelijk niet beschikbaar. Probeer het zo opnieuw.',
  mail_unavailable: 'De e-mail kon niet worden verstuurd. Probeer het zo opnieuw.',
  media_unavailable: 'Foto’s zijn tijdelijk niet beschikbaar. Probeer het zo opnieuw.',
};
