export const settings = {
  title: 'Settings',
  language: 'Language',
  appearance: 'Appearance',
  appearances: { system: 'System', light: 'Light', dark: 'Dark' },
  preferenceNotSaved: 'This choice could not be saved. It lasts until you close the app.',
  business: {
    title: 'Business',
    name: 'Business name',
    toleranceHelp:
      'A shift is flagged when the till is short or over by more than this. Closed shifts keep their status.',
    saved: 'Business settings saved',
  },
  records: 'Records',
  auditLog: { title: 'Audit log', summary: 'Who changed what, and when' },
  signOut: {
    action: 'Sign out',
    title: 'Sign out with unsent work?',
    message_one:
      '{{count}} item has not been sent yet. It stays on this phone and is sent when you sign in here again.',
    message_other:
      '{{count}} items have not been sent yet. They stay on this phone and are sent when you sign in here again.',
    confirm: 'Sign out anyway',
  },
  leave: {
    action: 'Leave business',
    title: 'Leave {{name}}?',
    message:
      'You lose access at once. Your shifts stay in the records, and only an owner or manager can let you back in.',
    hasUnsentWork: 'Send or discard the work that is waiting to sync before you leave.',
    hasOpenShift: 'Close your shift before you leave.',
    confirm: 'Leave',
    done: 'You have left {{name}}',
  },
  version: 'Kasklaar {{version}}',
};
