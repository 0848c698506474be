export const advice = {
  disclaimer:
    'Guidance only. Follow your appliance manual and local burn rules.',
  photoLimits:
    'A photo cannot check the flue, carbon monoxide or how dry the wood is.',
  danger: 'Danger. {{message}}',
  seen: 'Seen: {{seen}}',
  guideOn: 'Read the guide: {{topic}}',
  sure: '{{percent}}% sure',
  confirmed: 'Confirmed by you',
  whichSetup: 'Which setup is it?',
  setupSigns: {
    open_fireplace: 'An open hearth under a chimney',
    insert: 'A closed firebox set into a fireplace',
    freestanding_stove: 'Stands on its own, with a stovepipe',
    pellet_stove: 'Has a hopper, a burn pot and a power cord',
    fire_pit: 'A bowl or ring outdoors',
    outdoor_area: 'A campfire on open ground',
  },
  airflow: 'Damper and vents',
  phase: 'Phase of the fire',
  ifYouHaveOne: 'if you have one',
  moveOn: 'Time to move on:',
  method: {
    top_down: {
      now: 'Build it top-down',
      nextTime: 'Next time: top-down',
      guide: 'Read the top-down guide',
    },
    log_cabin: {
      now: 'Build a log cabin',
      nextTime: 'Next time: log cabin',
      guide: 'Read the log cabin guide',
    },
    teepee: {
      now: 'Build a teepee',
      nextTime: 'Next time: teepee',
      guide: 'Read the teepee guide',
    },
    lean_to: {
      now: 'Build a lean-to',
      nextTime: 'Next time: lean-to',
      guide: 'Read the lean-to guide',
    },
    pellet_startup: {
      now: 'Pellet startup',
      nextTime: 'Next time: pellet startup',
      guide: 'Read the pellet stove guide',
    },
    coal: {
      now: 'Build a coal fire',
      nextTime: 'Next time: a coal fire',
      guide: 'Read the coal guide',
    },
    other: {
      now: 'Build the fire',
      nextTime: 'Next time',
      guide: 'Read the guide',
    },
  },
  firstAid: 'Check these now',
  general: 'General advice',
  diagnosis: 'Diagnosis',
  noDiagnosis: 'The photo shows no clear cause',
  narrowDown: 'Narrow it down',
  reply: {yes: 'Yes', no: 'No', not_sure: 'Not sure'},
  foundCause: 'From your answers',
  noCause: 'No cause found',
  didNotHelp: 'That didn’t help',
  startOver: 'Start the questions over',
  causeGuide: 'Read more about this',
  setupGuide: 'How to tell which setup you have',
  none: {
    gas_or_electric: {
      title: 'There is no fire to build here',
      body: 'Ingle advises only on fires that burn wood, coal or pellets. Run this one as its manual says. Its rating plate names the fuel that it takes.',
    },
    no_hearth: {
      title: 'No fireplace, stove or fire pit in view',
      body: 'Take another photo from a few steps back, with the whole opening and the floor in the frame.',
    },
    unclear: {
      title: 'The photo is too unclear to read',
      body: 'Turn on a light or the flash, hold still, and fit in the whole opening.',
    },
    solid_fuel: {
      title: 'Ingle could not tell the setup',
      body: 'Steps and settings differ for each one. A photo from a few steps back may show which it is.',
    },
  },
};
