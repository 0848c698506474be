import {applianceHazards} from './appliance';
import {emergencyHazards} from './emergencies';
import {fuelHazards} from './fuel';
import type {Warning} from './hazard';
import {ruleWarnings} from './ruleWarnings';
import {surroundingHazards} from './surroundings';

export const hazards = {
  ...emergencyHazards,
  ...applianceHazards,
  ...fuelHazards,
  ...surroundingHazards,
};
export type HazardCode = keyof typeof hazards;
export const hazardCodes = Object.keys(hazards) as HazardCode[];

export type WarningCode = HazardCode | keyof typeof ruleWarnings;
export const warnings: Record<WarningCode, Warning> = {
  ...hazards,
  ...ruleWarnings,
};

export function isWarningCode(code: string): code is WarningCode {
  return Object.keys(warnings).includes(code);
}
