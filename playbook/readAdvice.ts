import type {Advice, SafetyFlag} from '../models/advice';
import type {Method} from '../models/enums';
import type {AnalysisRequest} from '../models/request';
import {parseResponse, type ParsedResponse} from '../models/response';
import {clearEmergencies} from './emergencies';
import {clearFlag, orderFlags, ruleFlags} from './flags';
import {guidanceFor, type Guidance} from './guidance';
import {isWarningCode} from './hazards';
import {hearthOf, stoves, woodFires, type Hearth} from './hearth';
import type {Scene} from './lines';
import {chooseMethod} from './methods';
import {soundsRisky, tidySummary} from './freeText';
import {settleSetup} from './settleSetup';
import {sceneOf, type Situation} from './situation';
import {holdStep} from './steps';

function withMessage(flag: SafetyFlag, scene: Scene): SafetyFlag {
  const code = isWarningCode(flag.code) ? flag.code : 'unreadable';
  return {...flag, message: flag.message || clearFlag(code, scene).message};
}

/** A wood fire may be laid in a way that this version has no name for. */
function settleMethod(sent: Method, hearth: Hearth): Method {
  return sent === 'other' && woodFires.includes(hearth)
    ? sent
    : chooseMethod(hearth, [sent]);
}

/** Keeps the service's wording wherever it is present and breaks no rule. */
function mergeGuidance(
  sent: ParsedResponse,
  own: Guidance,
  situation: Situation,
): Guidance {
  // On a stove, half is never far wrong. Any other departure from the playbook can be.
  const airVents =
    sent.airVents === 'half' && stoves.includes(hearthOf(situation))
      ? sent.airVents
      : own.airVents;
  if (sent.damper !== own.damper || sent.airVents !== airVents) {
    return own;
  }

  const isUsable = (lines: string[]): boolean =>
    lines.some(Boolean) && !lines.some(soundsRisky);
  const hold = holdStep(situation);
  const keepsSteps =
    isUsable(sent.steps) && (!hold || sent.steps[0]?.startsWith(hold));
  const {diagnosis, fixes} =
    sent.diagnosis && !soundsRisky(sent.diagnosis) && isUsable(sent.fixes)
      ? sent
      : own;
  return {
    steps: keepsSteps ? sent.steps : own.steps,
    damper: own.damper,
    airVents,
    ventNote: sent.ventNote,
    ...(!isUsable([sent.ventNote]) && {
      airVents: own.airVents,
      ventNote: own.ventNote,
    }),
    diagnosis,
    fixes,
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
    findings.setupType === 'unknown' ||
    method !== sent.method ||
    clearEmergencies(safetyFlags).length > 0;
  return {
    ...findings,
    method,
    ...(isOverruled ? own : mergeGuidance(sent, own, situation)),
    safetyFlags,
    summary: sent.summary && tidySummary(sent.summary, method),
  };
}
