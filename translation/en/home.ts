export const home = {
  title: 'Ready for a good fire?',
  purpose: {
    setup: 'How to stack it, and where to set the damper and vents',
    diagnose: 'Smoky, weak or burning too fast? Find out why',
  },
  emergency: 'Chimney fire or CO alarm? What to do now',
  recent: 'Recent fires',
  seeAll: 'See all',
  noFires: 'No fires logged yet',
  unfinished: 'Pick up where you left off',
  status: {
    draft: 'Draft, not sent yet',
    pending: 'Analyzing…',
    failed: 'Did not finish',
    complete: 'Ready, not saved to the log',
  },
  resume: 'Continue {{kind}}: {{status}}',
  discardThis: 'Discard {{kind}}: {{status}}',
  discardTitle: 'Discard this analysis?',
  discardMessage: 'It will be removed from Ingle, along with its photos.',
  discard: 'Discard',
  keep: 'Keep',
};
