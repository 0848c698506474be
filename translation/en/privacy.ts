export const privacy = {
  title: 'Privacy',
  photos: {
    promise: 'Photos are sent only for analysis.',
    detail:
      'When you tap Analyze, they go to our service and its AI model, with the fuels and symptoms you picked. They are not stored remotely.',
  },
  log: {
    promise: 'Your log stays on this phone.',
    detail:
      'Entries, notes and location are never uploaded. There is no account and no analytics.',
  },
  backup: {
    promise: 'There is no cloud backup.',
    detail:
      'If you lose this phone or remove Ingle, the log is gone. Android’s direct transfer carries it to a new phone; a new iPhone starts empty.',
  },
};
