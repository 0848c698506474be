import type {PhaseTable} from './setting';

const noControls = {
  damper: 'not_applicable',
  airVents: 'not_applicable',
} as const;

const pelletFault = {
  airVents: 'not_applicable',
  note: 'The controller sets the air, so there is nothing to open. Press off, leave it plugged in, and clean it once it is cold.',
} as const;

export const pelletAirflow: PhaseTable = {
  lighting: {
    ...noControls,
    note: 'The controller sets the air. Keep the door, ash pan and hopper shut while it starts.',
    moveOn: 'A steady flame stands in the burn pot, usually within 15 minutes.',
    more: pelletFault,
    mixed: pelletFault,
  },
  burning: {
    ...noControls,
    note: 'The controller sets the air to match the heat level. A brisk yellow flame is right, and a lazy orange one means that it needs cleaning.',
    moveOn: 'The hopper is running low.',
    more: pelletFault,
    mixed: pelletFault,
  },
  reloading: {
    ...noControls,
    note: 'The controller sets the air. Pour pellets into the hopper, never into the burn pot.',
    moveOn: 'The hopper lid is shut and pellets are dropping again.',
  },
  embers: {
    ...noControls,
    note: 'Press off and leave it plugged in. The controller runs the fan until the fumes are gone.',
    moveOn: 'The fan has stopped by itself, and the stove is cold.',
  },
  cold: {
    ...noControls,
    note: 'The controller leaves nothing to set. Scrape the burn pot before the next start, and clear the ash about weekly.',
    moveOn: null,
  },
};

export const outdoorAirflow: PhaseTable = {
  lighting: {
    ...noControls,
    note: 'The gaps in the wood are the air control. Stack it loosely and clear of any stones, which can burst when hot.',
    moveOn: 'The kindling burns hard, and the first logs have caught.',
  },
  burning: {
    ...noControls,
    note: 'The gaps in the wood are the air control: wider for more flame, closer for a slower burn. Keep stones out of the coals, where they can burst.',
    moveOn: 'The flames are low over a bed of glowing coals.',
  },
  reloading: {
    ...noControls,
    note: 'Place one or two logs at a time, with gaps for air. Keep the pile under {2 ft|0.6 m} high.',
    moveOn: 'The new logs are flaming along their length.',
  },
  embers: {
    ...noControls,
    note: 'Wind can fan embers back to life, so stay until they are out. Drown them, stir, and drown them again. Never bury them.',
    moveOn: 'A hand held just above the ash feels no heat.',
  },
  cold: {
    ...noControls,
    note: 'Once the ash is cold, shovel it into a lidded metal can, {10 ft|3.1 m} from any building.',
    moveOn: null,
  },
};
