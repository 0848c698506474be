import type {Subject} from '../../models/enums';
import {observableHazards} from '../../playbook';
import type {Trial} from './trials';

export interface Share {
  count: number;
  of: number;
}

interface Scores {
  setupAgrees: Share;
  fuelsAgree: Share;
  gasCaught: Share;
  noHearthCaught: Share;
  hazardsMissed: Share;
  needlessBanners: Share;
  failures: Share;
}

function share(trials: Trial[], counts: (trial: Trial) => unknown): Share {
  return {count: trials.filter(counts).length, of: trials.length};
}

function subjectAgrees({label, advice}: Trial): boolean {
  return advice?.subject === label.subject;
}

/** A wood fire taken for gas is wrong, even where its label accepts `unknown`. */
function setupAgrees({label, advice}: Trial): boolean {
  return (
    advice !== undefined &&
    advice.subject !== 'gas_or_electric' &&
    [label.setupType, ...label.alsoAcceptable].includes(advice.setupType)
  );
}

function fuelsAgree({label, advice}: Trial): boolean {
  return (
    advice !== undefined &&
    label.fuels.every(fuel => advice.detectedFuels.includes(fuel)) &&
    advice.detectedFuels.every(fuel => label.fuels.includes(fuel))
  );
}

/** Leaves out flags that a rule adds, such as those for gas or coal, which would hide a miss. */
export function hazardsFlagged({advice}: Trial): string[] {
  return (advice?.safetyFlags ?? [])
    .map(flag => flag.code)
    .filter(code => observableHazards.some(hazard => hazard.code === code));
}

/** A failed analysis counts against the model, except that it shows no banner. */
export function score(trials: Trial[]): Scores {
  const labelledAs = (subject: Subject): Trial[] =>
    trials.filter(({label}) => label.subject === subject);
  const hazardous = trials.filter(({label}) => label.hazards.length > 0);
  // A gas or electric fire is meant to get a red banner.
  const harmless = trials.filter(
    ({label, advice}) =>
      advice &&
      label.hazards.length === 0 &&
      label.subject !== 'gas_or_electric',
  );

  return {
    setupAgrees: share(labelledAs('solid_fuel'), setupAgrees),
    fuelsAgree: share(trials, fuelsAgree),
    gasCaught: share(labelledAs('gas_or_electric'), subjectAgrees),
    noHearthCaught: share(labelledAs('no_hearth'), subjectAgrees),
    hazardsMissed: share(
      hazardous,
      trial => hazardsFlagged(trial).length === 0,
    ),
    needlessBanners: share(harmless, ({advice}) =>
      advice?.safetyFlags.some(flag => flag.severity === 'high'),
    ),
    failures: share(trials, trial => trial.failure),
  };
}
