import type {PhaseTable} from './setting';

const racingWoodStart = {
  airVents: 'half',
  note: 'Use full air only to get it lit. As soon as the flames race, shut any bottom vent and turn the top vent or air control down in steps to half.',
} as const;

const racingCoalStart = {
  airVents: 'half',
  note: 'Use full air only to get it lit. As soon as the fire races, check that the ash door is latched and turn the bottom vent down in steps to half.',
} as const;

export const woodStoveAirflow: PhaseTable = {
  lighting: {
    damper: 'fully_open',
    airVents: 'fully_open',
    note: 'With the ash door latched, leave every vent open until the big logs are charred and flaming, then turn down in small steps. If there is a catalytic bypass, open it too.',
    moveOn: 'Flames fill the firebox, usually after 15 to 20 minutes.',
    less: racingWoodStart,
    mixed: racingWoodStart,
  },
  burning: {
    damper: 'fully_open',
    airVents: 'half',
    note: 'Wood takes its air from above: shut any bottom vent, and set the top vent or air control for bright, rolling flames. Shut a catalytic bypass fully once its gauge reads active.',
    moveOn: 'The logs have broken down into glowing coals.',
    more: {
      airVents: 'fully_open',
      note: 'Open the top vent or air control gradually, with the door shut. Turn down in small steps once the flames are bright and steady.',
    },
    less: {
      airVents: 'minimal',
      note: 'Shut any bottom vent, and turn the top vent or air control down in steps. Stop while there are still flames, and go back to half once it calms.',
    },
    mixed: {
      airVents: 'half',
      note: 'The signs point to both too much air and too little. Hold the top vent or air control at half, and wait five minutes between small changes.',
    },
  },
  reloading: {
    damper: 'fully_open',
    airVents: 'fully_open',
    note: 'If there is a catalytic bypass, open it first. Open the air, wait a minute, then open the door slowly. Turn down once the new logs are charred.',
    moveOn: 'The new logs are flaming all over, after 5 to 10 minutes.',
  },
  embers: {
    damper: 'fully_open',
    airVents: 'half',
    note: 'Embers make carbon monoxide for hours. Keep the door latched and some air going in, so that the flue keeps drawing.',
    moveOn: 'Stirred ash shows no glow and gives no heat.',
    more: {
      airVents: 'fully_open',
      note: 'Full air keeps a weak flue drawing while the embers make carbon monoxide. If you reload, turn down once the new logs are charred.',
    },
  },
  cold: {
    damper: 'fully_open',
    airVents: 'minimal',
    note: 'Once the ash is cold, turn the air right down to stop drafts. Take ash straight outdoors in a lidded metal can: buried embers make carbon monoxide for days.',
    moveOn: null,
  },
};

export const coalStoveAirflow: PhaseTable = {
  lighting: {
    damper: 'fully_open',
    airVents: 'fully_open',
    note: 'Open the bottom and top vents, with the ash door shut. Turn down once the whole bed of coal glows.',
    moveOn: 'An even bed of coal glows right across the grate.',
    less: racingCoalStart,
    mixed: racingCoalStart,
  },
  burning: {
    damper: 'fully_open',
    airVents: 'half',
    note: 'Coal takes its air from below: set the heat with the bottom vent, and leave the top vent slightly open.',
    moveOn: 'The bed has sunk by a third, and still glows well.',
    more: {
      airVents: 'fully_open',
      note: 'Open the bottom vent gradually, with the ash door shut. Turn down once the bed glows brightly.',
    },
    less: {
      airVents: 'minimal',
      note: 'Latch the ash door, and turn the bottom vent down in steps without shutting it. Coal responds slowly, so wait ten minutes each time.',
    },
    mixed: {
      airVents: 'half',
      note: 'The signs point to both too much air and too little. Hold the bottom vent at half, and wait ten minutes between small changes.',
    },
  },
  reloading: {
    damper: 'fully_open',
    airVents: 'fully_open',
    note: 'Open the bottom vent first. Leave a glowing patch uncovered, so that gas can’t build up and flash. Turn down once the new coal has caught.',
    moveOn: 'Small flames play over the new coal.',
  },
  embers: {
    damper: 'fully_open',
    airVents: 'half',
    note: 'Dying coal makes carbon monoxide with no smoke to warn you. Keep the doors latched and some air going in.',
    moveOn: 'Stirred ash shows no glow and gives no heat.',
    more: {
      airVents: 'fully_open',
      note: 'Open the bottom vent to keep the flue drawing, and don’t shake a weak fire. Turn down once it glows brightly again.',
    },
  },
  cold: {
    damper: 'fully_open',
    airVents: 'minimal',
    note: 'Once the ash is cold, clear the grate, the ash pan and the plate above the fire. Open the vents again before you light.',
    moveOn: null,
  },
};
