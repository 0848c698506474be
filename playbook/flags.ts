import type {Advice, SafetyFlag} from '../models/advice';
import {fuelsOnHand} from '../models/analysis';
import {severities, type Symptom} from '../models/enums';
import {
  hazards,
  isWarningCode,
  warnings,
  type HazardCode,
  type WarningCode,
} from './hazards';
import {openFires, stoves, type Hearth} from './hearth';
import {linesFor, lowerFirst, type Scene} from './lines';
import {sceneOf, type Situation} from './situation';

/** False for, say, a missing spark screen on a closed stove. A grave hazard always counts. */
export function concerns(code: HazardCode, scene: Scene): boolean {
  const {severity, action} = warnings[code];
  return severity === 'high' || linesFor(action, scene).length > 0;
}

export function actionFor(code: WarningCode, scene: Scene): string {
  return (
    linesFor(warnings[code].action, scene).join(' ') ||
    actionFor('other', scene)
  );
}

export function clearFlag(code: WarningCode, scene: Scene): SafetyFlag {
  const {headline, severity, severityUnlit = severity} = warnings[code];
  return {
    code,
    severity: scene.lit ? severity : severityUnlit,
    message: `${headline} ${actionFor(code, scene)}`,
  };
}

export function possibleFlag(code: HazardCode, scene: Scene): SafetyFlag {
  const {severity} = clearFlag(code, scene);
  const action = lowerFirst(actionFor(code, scene));
  return {
    code,
    severity: severity === 'high' ? 'medium' : severity,
    message: `${hazards[code].check} If so, ${action}`,
  };
}

function thatApply(rules: [WarningCode, boolean][]): WarningCode[] {
  return rules.filter(([, applies]) => applies).map(([code]) => code);
}

/** The warnings that say when these symptoms are a reason to get out. */
export function symptomWarnings(
  symptoms: Symptom[],
  hearth: Hearth,
): WarningCode[] {
  const smokes = symptoms.includes('smoke_into_room');
  const races = symptoms.includes('burns_too_fast');
  return thatApply([
    ['watch_fumes', smokes],
    ['watch_hopper', hearth === 'pellet' && (smokes || races)],
    ['watch_spread', hearth === 'outdoor' && races],
    ['watch_chimney', hearth !== 'pellet' && hearth !== 'outdoor' && races],
  ]);
}

/** The flags that follow from the subject, the fuel and the symptoms. */
export function ruleFlags(
  situation: Omit<Situation, 'safetyFlags'> & Pick<Advice, 'subject'>,
): SafetyFlag[] {
  const scene = sceneOf(situation);
  const {hearth} = scene;
  const fuels = fuelsOnHand(situation);
  const isKnown = hearth !== 'unknown';
  const looksLikeGas = situation.subject === 'gas_or_electric';

  const fuelWarnings = thatApply([
    ['not_solid_fuel', looksLikeGas && !isKnown],
    ['maybe_gas', looksLikeGas && isKnown],
    ['no_liquids', situation.symptoms.includes('wont_catch')],
    ['coal_grate_check', fuels.includes('coal') && openFires.includes(hearth)],
    ['coal_stove_check', fuels.includes('coal') && stoves.includes(hearth)],
    [
      'pellets_only',
      hearth === 'pellet' && fuels.some(fuel => fuel !== 'pellets'),
    ],
    [
      'loose_pellets',
      fuels.includes('pellets') && isKnown && hearth !== 'pellet',
    ],
  ]);
  return [...symptomWarnings(situation.symptoms, hearth), ...fuelWarnings].map(
    code => clearFlag(code, scene),
  );
}

/** A catch-all or foreign code can stand for several dangers, which only its words tell apart. */
export function namesOneDanger(code: string): code is WarningCode {
  return isWarningCode(code) && code !== 'other';
}

function isSameDanger(a: SafetyFlag, b: SafetyFlag): boolean {
  return (
    a.code === b.code &&
    (namesOneDanger(a.code) || (a.message === b.message && a.seen === b.seen))
  );
}

/** Most severe first. Of two flags about one danger, the graver or else the earlier stays. */
export function orderFlags(flags: SafetyFlag[]): SafetyFlag[] {
  return severities
    .flatMap(severity => flags.filter(flag => flag.severity === severity))
    .filter(
      (flag, index, sorted) =>
        sorted.findIndex(other => isSameDanger(flag, other)) === index,
    );
}
