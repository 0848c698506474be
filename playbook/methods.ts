import type {KnownSetup, Method} from '../models/enums';
import {hearthsBySetup, type Hearth} from './hearth';

/** The default comes first. A teepee topples, so it is for outdoors; coal has its own steps. */
const suitableMethods: Record<Hearth, [Method, ...Method[]]> = {
  fireplace: ['top_down', 'log_cabin'],
  stove: ['top_down', 'log_cabin'],
  insert: ['top_down', 'log_cabin'],
  coal_grate: ['other'],
  coal_stove: ['other'],
  pellet: ['pellet_startup'],
  outdoor: ['teepee', 'log_cabin', 'top_down', 'lean_to'],
  unknown: ['other'],
};

export function methodsFor(setup: KnownSetup): Method[] {
  return suitableMethods[hearthsBySetup[setup].usual];
}

/** The first wish that suits the hearth, or else its default. */
export function chooseMethod(
  hearth: Hearth,
  wishes: (Method | undefined)[],
): Method {
  const suitable = suitableMethods[hearth];
  return wishes.find(wish => wish && suitable.includes(wish)) ?? suitable[0];
}
