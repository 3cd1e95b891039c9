export const sync = {
  title: 'Waiting to be sent',
  banner: {
    offline_zero: 'No internet. Your work is saved on this phone.',
    offline_one: 'No internet. 1 item is saved on this phone.',
    offline_other: 'No internet. {{count}} items are saved on this phone.',
    unreachable_zero: 'No answer from the server. Your work is saved on this phone.',
    unreachable_one: 'No answer from the server. 1 item is saved on this phone.',
    unreachable_other: 'No answer from the server. {{count}} items are saved on this phone.',
    waiting_one: '1 item is waiting to be sent',
    waiting_other: '{{count}} items are waiting to be sent',
    failed_one: '1 item could not be sent',
    failed_other: '{{count}} items could not be sent',
    view: 'View',
  },
  kinds: {
    clock_in: 'Clock-in',
    close: 'Shift close',
    expense: 'Expense',
    cash_movement: 'Cash movement',
  },
  intro: 'These are saved on this phone and are sent by themselves when the server can be reached.',
  emptyTitle: 'Everything has been sent',
  emptyMessage: 'Work that you do without internet waits here until the server has it.',
  sendNow: 'Send now',
  sending: 'Sending…',
  uploading: 'Sending photo, {{percentage}}%',
  attempts_one: 'Tried once.',
  attempts_other: 'Tried {{count}} times.',
  waitingForClockIn: 'Waiting until the clock-in of this shift has been sent.',
  waitingForConnection: 'No connection to the server yet.',
  waitingForServer: 'The server cannot take it right now.',
  waitingForTurn: 'Waiting for the items above.',
  sentAfterForceClose:
    'It is sent by itself once an owner or manager has force-closed the open shift.',
  shareAsText: 'Share as text',
  provisionalDifference: 'Provisional difference',
  newPhoto: {
    title: 'Take a new photo',
    cameraRefused: 'Allow the camera to replace the photo. Your figures stay on this phone.',
  },
  unreadable: {
    title: 'Unreadable item',
    message:
      'This version of the app cannot read it. It stays on this phone. Update the app, or share it with the owner.',
  },
  discard: {
    title: 'Discard this for good?',
    message:
      'It is deleted from this phone and cannot be brought back. Share it as text first if the owner still needs it.',
    clockInMessage:
      'It is deleted from this phone and cannot be brought back. The count and cash movements of this shift can then no longer be sent.',
  },
  toast: {
    synced: 'Everything has been sent',
    failed: '{{kind}} not sent. {{reason}}',
  },
  shareText: {
    heading: 'Kasklaar: {{kind}}, not sent',
    clockIn: 'Clocked in',
    note: 'Note',
  },
  reminder: {
    title: 'Your shift is still open',
    body: 'You clocked in at {{shopName}} 12 hours ago. Close your shift when you are done.',
    channelName: 'Shift reminders',
  },
};
