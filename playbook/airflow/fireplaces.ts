import type {PhaseTable} from './setting';

const damperOpen = {damper: 'fully_open', airVents: 'not_applicable'} as const;

export const fireplaceAirflow: PhaseTable = {
  lighting: {
    ...damperOpen,
    note: 'Air comes from the room, and the damper stays fully open until the ash is cold. Before you light, check that smoke from a match is drawn up the flue.',
    moveOn: 'Smoke goes straight up the flue, and the big logs have caught.',
    more: {
      airVents: 'not_applicable',
      note: 'Air comes from the room, so open a nearby window a little. Keep the damper fully open, and light or feed the fire only once smoke is drawn up the flue.',
    },
  },
  burning: {
    ...damperOpen,
    note: 'Air comes from the room, so set the heat with the amount of wood. The damper stays fully open, over gas logs too. Leave glass doors wide open unless the manual says otherwise.',
    moveOn: 'The flames are low over a bed of glowing coals.',
    more: {
      airVents: 'not_applicable',
      note: 'Keep the damper fully open. The fire takes its air from the room, so open a nearby window a little and switch off exhaust fans.',
    },
    less: {
      airVents: 'not_applicable',
      note: 'Keep the damper fully open, however fast it burns. Slow an open fire with fewer, thicker logs.',
    },
  },
  reloading: {
    ...damperOpen,
    note: 'With gloves and tongs, set one or two logs toward the back, leaving gaps for air. Then put the screen back.',
    moveOn: 'The new logs are flaming along their length.',
  },
  embers: {
    ...damperOpen,
    note: 'Embers draw air from the room and make carbon monoxide for hours. Leave the damper fully open and the screen in place until the ash is cold. See the fire out before you sleep.',
    moveOn: 'Stirred ash shows no glow and gives no heat.',
  },
  cold: {
    damper: 'closed',
    airVents: 'not_applicable',
    note: 'Close the damper only once the ash is cold right through, and open it before the next fire. Where there is a gas burner, it stays open.',
    moveOn: null,
  },
};

export const coalGrateAirflow: PhaseTable = {
  ...fireplaceAirflow,
  lighting: {
    ...fireplaceAirflow.lighting,
    moveOn: 'Smoke goes straight up the flue, and the first coal glows.',
  },
  burning: {
    ...damperOpen,
    note: 'Coal takes its air from below, so keep the grate clear of ash. Set the heat with the amount of coal, never the damper.',
    moveOn: 'The bed has sunk by a third, and still glows well.',
    more: fireplaceAirflow.burning.more,
  },
  reloading: {
    ...damperOpen,
    note: 'Poke the ash through to let air up, then add a thin layer of coal. Leave a glowing patch uncovered, and put the screen back.',
    moveOn: 'Small flames play over the new coal.',
  },
};
