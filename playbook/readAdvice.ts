import type {Advice, SafetyFlag} from '../models/advice';
import type {Method, VentSetting} from '../models/enums';
import type {AnalysisRequest} from '../models/request';
import {parseResponse, type ParsedResponse} from '../models/response';
import {clearFlag, namesOneDanger, orderFlags, ruleFlags} from './flags';
import {guidanceFor, hasBurnAdvice, type Guidance} from './guidance';
import {hearthOf, stoves, woodFires, type Hearth} from './hearth';
import {holdFixes, holdStep} from './holds';
import type {Scene} from './lines';
import {chooseMethod} from './methods';
import {mentionsControls, soundsRisky, tidySummary} from './freeText';
import {settleSetup} from './settleSetup';
import {sceneOf, type Situation} from './situation';

function withMessage(flag: SafetyFlag, scene: Scene): SafetyFlag {
  const code = namesOneDanger(flag.code) ? flag.code : 'unreadable';
  return {...flag, message: flag.message || clearFlag(code, scene).message};
}

/** A wood fire may be laid in a way that this version has no name for. */
function settleMethod(sent: Method, hearth: Hearth): Method {
  return sent === 'other' && woodFires.includes(hearth)
    ? sent
    : chooseMethod(hearth, [sent]);
}

/** On a stove a service may choose half, or full air unless the fire is racing. */
function settleVents(
  sent: VentSetting | null,
  own: VentSetting,
  situation: Situation,
): VentSetting {
  const isRacing = situation.symptoms.includes('burns_too_fast');
  const isHarmless = sent === 'half' || (sent === 'fully_open' && !isRacing);
  return isHarmless && stoves.includes(hearthOf(situation)) ? sent : own;
}

/** Keeps the service's wording wherever it is present and breaks no rule. */
function mergeGuidance(
  sent: ParsedResponse,
  own: Guidance,
  situation: Situation,
): Guidance {
  const airVents = settleVents(sent.airVents, own.airVents, situation);
  const isCorrected = sent.damper !== own.damper || sent.airVents !== airVents;
  const isUsable = (lines: string[]): boolean =>
    lines.some(Boolean) &&
    !lines.some(
      line => soundsRisky(line) || (isCorrected && mentionsControls(line)),
    );

  const {steps, ventNote, diagnosis, fixes} = sent;
  const keepsNote = !isCorrected && isUsable([ventNote]);
  const keepsSteps =
    isUsable(steps) && steps[0]?.startsWith(holdStep(situation) ?? '');
  const keepsDiagnosis =
    diagnosis !== null &&
    isUsable(fixes) &&
    !soundsRisky(diagnosis) &&
    holdFixes(situation).length === 0;
  return {
    ...own,
    ...(keepsNote && {airVents, ventNote}),
    ...(keepsSteps && {steps}),
    ...(keepsDiagnosis && {diagnosis, fixes}),
  };
}

/**
 * Parses a response and holds it to the local rules, or gives null if it is not
 * advice. Words written for a value that had to be corrected go with it.
 */
export function readAdvice(
  body: unknown,
  request: AnalysisRequest,
): Advice | null {
  const sent = parseResponse(body);
  if (!sent) {
    return null;
  }
  const findings = {
    ...sent,
    ...settleSetup(sent, request),
    detectedFuels: [...new Set(sent.detectedFuels)],
  };
  const known = {...request, ...findings};
  const scene = sceneOf(known);
  const safetyFlags = orderFlags([
    ...sent.safetyFlags.map(flag => withMessage(flag, scene)),
    ...ruleFlags(known),
  ]);

  const situation = {...known, safetyFlags};
  const method = settleMethod(sent.method, scene.hearth);
  const own = guidanceFor(situation, method);
  const isOverruled =
    findings.setupType !== sent.setupType ||
    method !== sent.method ||
    !hasBurnAdvice(situation);
  return {
    ...findings,
    method,
    ...(isOverruled ? own : mergeGuidance(sent, own, situation)),
    safetyFlags,
    summary: sent.summary && tidySummary(sent.summary, method),
  };
}
