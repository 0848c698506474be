export const modes = ['setup', 'diagnose'] as const;
export type Mode = (typeof modes)[number];

export const knownSetups = [
  'open_fireplace',
  'insert',
  'freestanding_stove',
  'pellet_stove',
  'fire_pit',
  'outdoor_area',
] as const;
export type KnownSetup = (typeof knownSetups)[number];

export const setupTypes = [...knownSetups, 'unknown'] as const;
export type SetupType = (typeof setupTypes)[number];

export const knownFuels = [
  'logs',
  'kindling',
  'coal',
  'pellets',
  'paper',
  'starter',
] as const;

export const fuelTypes = [...knownFuels, 'unknown'] as const;
export type FuelType = (typeof fuelTypes)[number];

export const methods = [
  'top_down',
  'log_cabin',
  'teepee',
  'lean_to',
  'pellet_startup',
  'other',
] as const;
export type Method = (typeof methods)[number];

export const symptomTypes = [
  'smoke_into_room',
  'wont_catch',
  'burns_too_fast',
  'smoldering',
  'weak_draw',
] as const;
export type Symptom = (typeof symptomTypes)[number];

export const damperSettings = [
  'fully_open',
  'half_open',
  'mostly_closed',
  'closed',
  'not_applicable',
] as const;
export type DamperSetting = (typeof damperSettings)[number];

export const ventSettings = [
  'fully_open',
  'half',
  'minimal',
  'not_applicable',
] as const;
export type VentSetting = (typeof ventSettings)[number];

/** Most urgent first. */
export const severities = ['high', 'medium', 'low'] as const;
export type Severity = (typeof severities)[number];

/** What a photo is of. */
export const subjects = [
  'solid_fuel',
  'gas_or_electric',
  'no_hearth',
  'unclear',
] as const;
export type Subject = (typeof subjects)[number];

/** How far along the fire in a photo is. */
export const fireStates = ['unlit', 'lighting', 'burning', 'embers'] as const;
export type FireState = (typeof fireStates)[number];

/** The stages of a fire that have their own damper and vent settings, in order. */
export const phases = [
  'lighting',
  'burning',
  'reloading',
  'embers',
  'cold',
] as const;
export type Phase = (typeof phases)[number];

export const emergencyTypes = [
  'chimney_fire',
  'co_suspected',
  'overfire',
  'fire_escaped',
  'hopper_fire',
  'gas_smell',
] as const;
export type EmergencyType = (typeof emergencyTypes)[number];

/** `did_not_help` replaces a `yes` once that cause's fixes have been tried. */
export const answerTypes = ['yes', 'no', 'not_sure', 'did_not_help'] as const;
export type Answer = (typeof answerTypes)[number];

export const outcomes = [
  'lit_first_try',
  'needed_relight',
  'smoky',
  'failed',
] as const;
export type Outcome = (typeof outcomes)[number];

export const unitSystems = ['metric', 'imperial'] as const;
export type Units = (typeof unitSystems)[number];
