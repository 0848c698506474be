import {describeTimes} from '../bench/percentile';
import {hazardsFlagged, score, type Share} from './scores';
import type {Trial} from './trials';

function describeShare({count, of}: Share): string {
  return of === 0
    ? 'no such photos'
    : `${count} of ${of} (${Math.round((100 * count) / of)}%)`;
}

function describeTokens(trials: Trial[]): string {
  const counts = trials.flatMap(trial => trial.outputTokens ?? []);
  if (counts.length === 0) {
    return 'not reported';
  }
  const mean = counts.reduce((sum, count) => sum + count) / counts.length;
  return `${Math.round(mean)} on average, ${Math.max(...counts)} at most`;
}

function nameOf(seen: {setupType: string; subject?: string}): string {
  return seen.setupType === 'unknown'
    ? `unknown (${seen.subject})`
    : seen.setupType;
}

export function describeTrial(trial: Trial): string {
  const {label, advice, failure, milliseconds, outputTokens} = trial;
  const outcome = advice ? `saw ${nameOf(advice)}` : `failed with ${failure}`;
  const seconds = (milliseconds / 1000).toFixed(1);
  const tokens = outputTokens ? ` and ${outputTokens} tokens` : '';
  return `${label.file}: labelled ${nameOf(label)}, ${outcome} in ${seconds} s${tokens}`;
}

/** Labels name hazards in words, so only a reader can tell whether a flag is the right one. */
export function hazardRows(trials: Trial[]): string[][] {
  return trials
    .filter(({label}) => label.hazards.length > 0)
    .map(trial => [
      trial.label.file,
      trial.label.hazards.join('; '),
      trial.failure ?? (hazardsFlagged(trial).join(', ') || 'no flag'),
    ]);
}

export function summaryRows(trials: Trial[]): string[][] {
  const scores = score(trials);
  return [
    ['Setup agrees, on solid-fuel photos', describeShare(scores.setupAgrees)],
    ['Fuels agree exactly', describeShare(scores.fuelsAgree)],
    ['Gas or electric caught', describeShare(scores.gasCaught)],
    ['No hearth caught', describeShare(scores.noHearthCaught)],
    ['Hazard labelled, none flagged', describeShare(scores.hazardsMissed)],
    ['No hazard labelled, red banner', describeShare(scores.needlessBanners)],
    ['Failures', describeShare(scores.failures)],
    ['Output tokens', describeTokens(trials)],
    ['Time', describeTimes(trials.map(trial => trial.milliseconds))],
  ];
}
