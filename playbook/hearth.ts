import {fuelsOnHand, type CompleteAnalysis} from '../models/analysis';
import type {FuelType, SetupType} from '../models/enums';

/** A setup together with what it burns, which is what the tables differ by. */
export type Hearth =
  | 'fireplace'
  | 'coal_grate'
  | 'stove'
  | 'insert'
  | 'coal_stove'
  | 'pellet'
  | 'outdoor'
  | 'unknown';

export const openFires: Hearth[] = ['fireplace', 'coal_grate'];
export const woodStoves: Hearth[] = ['stove', 'insert'];
export const stoves: Hearth[] = [...woodStoves, 'coal_stove'];
export const coalFires: Hearth[] = ['coal_grate', 'coal_stove'];
export const indoorWoodFires: Hearth[] = ['fireplace', ...woodStoves];
export const woodFires: Hearth[] = [...indoorWoodFires, 'outdoor'];
/** Fed by hand, and drawn by a chimney rather than a fan. */
export const chimneyed: Hearth[] = [...openFires, ...stoves];
export const indoors: Hearth[] = [...chimneyed, 'pellet'];
export const pellet: Hearth[] = ['pellet'];
export const outdoors: Hearth[] = ['outdoor'];
export const unknown: Hearth[] = ['unknown'];

export const hearthsBySetup: Record<SetupType, {usual: Hearth; coal: Hearth}> =
  {
    open_fireplace: {usual: 'fireplace', coal: 'coal_grate'},
    insert: {usual: 'insert', coal: 'coal_stove'},
    freestanding_stove: {usual: 'stove', coal: 'coal_stove'},
    pellet_stove: {usual: 'pellet', coal: 'pellet'},
    fire_pit: {usual: 'outdoor', coal: 'outdoor'},
    outdoor_area: {usual: 'outdoor', coal: 'outdoor'},
    unknown: {usual: 'unknown', coal: 'unknown'},
  };

export type FueledSetup = Pick<
  CompleteAnalysis,
  'setupType' | 'userFuels' | 'detectedFuels'
>;

function isCoalOnly(fuels: FuelType[]): boolean {
  return fuels.includes('coal') && !fuels.includes('logs');
}

/** With both on hand the fire is of wood, unless the user picked only the coal. */
export function hearthOf(setup: FueledSetup): Hearth {
  const {usual, coal} = hearthsBySetup[setup.setupType];
  return isCoalOnly(setup.userFuels) || isCoalOnly(fuelsOnHand(setup))
    ? coal
    : usual;
}
