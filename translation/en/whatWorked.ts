export const whatWorked = {
  title: 'What worked',
  best: 'Your best start',
  record: 'Lit first try {{firstTries}} times out of {{starts}}',
  tooFew: 'Too few fires to tell',
  noWinner: 'No sure start yet',
  needed:
    'A best start needs {{number}} fires built the same way, each with its outcome saved, and most of them lit first try.',
  counted: 'Diagnoses and fires with no outcome are not counted.',
  byMonth: 'Fires by month',
  monthRange: '{{from}} to {{to}}',
};
