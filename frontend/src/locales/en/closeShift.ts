export const closeShift = {
  title: 'Close shift',
  progress: 'Step {{number}} of {{total}} · {{name}}',
  steps: {
    float: 'Opening float',
    figures: 'Figures from the sheet',
    count: 'Count the till',
    photo: 'Photo of the commission sheet',
    summary: 'Check and submit',
  },
  draftNotSaved: 'This phone cannot save what you enter. Stay on this screen and free up storage.',
  submitted: 'Your count is saved',
  float: {
    carried: 'Carried from the last count at {{shopName}}. You cannot change it.',
    firstCount: 'This is the first count at {{shopName}}. You cannot change the opening float.',
    counted: 'Counted {{time}}',
    provisional: 'This is the latest amount on this phone. It is checked when your count is sent.',
    followsUncounted:
      'The shift before yours was closed without a count, so its takings are not in this amount.',
    unknownTitle: 'Opening float not loaded',
    unknownMessage: 'You can count and submit without it. It is filled in when your count is sent.',
  },
  figures: {
    commissionHelp: 'What the shop earned in this shift.',
    balanceHelp:
      'Sales minus payouts to customers since the previous count ({{time}}). Do not subtract commission or cash taken out.',
    balanceHelpWithoutCount:
      'Sales minus payouts to customers. Do not subtract commission or cash taken out.',
  },
  count: {
    quantity: 'Notes of SRD {{denomination}}',
    increase: 'One more of SRD {{denomination}}',
    decrease: 'One less of SRD {{denomination}}',
    invalidQuantity: 'Enter the number of notes, from 0 to 9999.',
    hint: 'Tap a number to type it. Coins include SRD 1 and 2.50 notes.',
    total: 'Counted',
  },
  photo: {
    title: 'Commission sheet',
    hint: 'Take a photo of the sheet to continue.',
    refusedHint: 'Allow the camera and take a photo to continue.',
    refusedMessage:
      'A photo of the commission sheet is needed to close your shift. Your count is saved.',
    retake: 'Retake',
    keep: 'Keep the photo I took',
  },
  summary: {
    withinTolerance: 'Within tolerance ({{tolerance}})',
    short: 'Short, outside tolerance ({{tolerance}})',
    over: 'Over, outside tolerance ({{tolerance}})',
    provisional: 'Provisional until your count is sent',
    differenceUnknown: 'The difference follows when your count is sent.',
    unknown: 'Not loaded',
    overHint: 'Counted right? Submit it. An earlier count may not have arrived yet.',
    countAgain: 'Count again',
    recount: 'Recount',
    editFigures: 'Edit commission and balance',
    notePlaceholder: 'Anything the owner should know?',
    shiftEnded: 'This shift has been closed in the meantime. Submit to add your count to it.',
    overdue:
      'This shift is over 24 hours. Your count waits on this phone until an owner or manager has force-closed it.',
    countedSince:
      'Someone counted this till after you started ({{time}}). Check your balance and your count.',
  },
  longShift: {
    title: 'Longer than 16 hours',
    message:
      'Your shift has been open since {{time}}, which is {{hours}}. If you stopped earlier, submit now and ask for a correction from History.',
    confirm: 'Submit anyway',
  },
};
