export const emergency = {
  title: 'Emergency',
  steps: 'Emergency steps',
  getOut: 'Get out, then call',
  stayOut:
    'Get everyone away from the fire and into fresh air. Do not go back for anything.',
  inShort: 'Chimney fire or CO alarm? Get everyone out, then call.',
  callFromSafety: 'Call from outside, away from the fire',
  call: 'Call {{number}}, {{place}}',
  cannotDial: 'This device cannot make calls. Dial {{number}} on a phone.',
  which: 'What is happening?',
  other: 'Something else?',
  afterward: 'For afterward: how to prevent it',
  burns: 'If someone is burned',
};
