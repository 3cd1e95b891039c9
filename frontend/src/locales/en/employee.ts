export const employee = {
  greeting: 'Hello, {{name}}',
  chooseShop: 'Where are you working today?',
  otherShop: 'Choose another shop',
  clockIn: 'Clock in',
  clockInAt: 'Clock in at {{shopName}}',
  clockedIn: 'Clocked in',
  clockedInAt: 'Clocked in at {{shopName}}',
  atWork: 'At work in {{shopName}}',
  since: 'Since {{time}}',
  view: 'View',
  viewShift: 'Go to this shift',
  overdueTitle: 'Open for more than 24 hours',
  noShop: {
    title: 'No shop yet',
    message: 'Ask the owner or a manager to assign you to a shop. Then you can clock in here.',
    ownerMessage: 'Add a shop under Staff. Then you can clock in here.',
    check: 'Check again',
  },
  openShift: {
    start: {
      message: 'At the end you enter the figures, count the till and take a photo of the sheet.',
      action: 'Close shift',
    },
    resume: {
      message: 'What you entered is saved on this phone. Your shift stays open until you submit.',
      action: 'Continue closing',
    },
    overdue: {
      message:
        'An owner or manager must force-close this shift. Tell them what time you stopped. If nobody has used the till since, you can count it now: your count is sent afterwards.',
      action: 'Count the till',
    },
  },
  unsentCount: {
    title: 'Your count has not been sent',
    message:
      'Your shift at {{shopName}} ({{time}}) was closed before you submitted. You can still send your count.',
    finish: 'Finish count',
    discardTitle: 'Discard this count?',
    discardMessage: 'The figures and the photo are deleted from this phone for good.',
  },
  cashMovement: { title: 'Cash in or out', subtitle: 'Bank deposit, change, paid from the till' },
  corrections: {
    open: 'Correction waiting for an answer',
    approved: 'Correction approved',
    rejected: 'Correction rejected: {{reason}}',
  },
  hours: {
    title: 'Your hours',
    total: '{{hours}} hours',
    shiftCount_one: '1 shift',
    shiftCount_other: '{{count}} shifts',
    timesheetHint: 'Tap a period to get its timesheet as a PDF.',
    unavailable: 'Your hours could not be loaded.',
  },
  history: {
    ownTitle: 'My shifts',
    duration: '{{times}} · {{hours}}\u00a0h',
    earlierOfflineTitle: 'Connect to load earlier shifts',
    timesheet: 'My timesheet',
    emptyTitle: 'No shifts yet',
    emptyMessage: 'Every shift you work is listed here, with its hours and its count.',
    goToShift: 'Go to clock-in',
    offlineTitle: 'Connect to load your shifts',
  },
};
