import {methods, type Method} from '../models/enums';

const MAX_SEEN_LENGTH = 80;
const MAX_SUMMARY_LENGTH = 280;

/** Settings, verdicts on safety and dangerous remedies: the model is not heard on these. */
const playbookTopics =
  /\b(dampers?|vents?|air (control|inlet|intake|supply)s?|(primary|secondary) air|air (down|off)|bypass\w*|safe(ly|r|st)?|no (\w+ )?(hazard|danger|risk|safety)s?|gasoline|petrol|kerosene|diesel|lighter fluid|accelerants?|alcohol|ash (door|pan)|ajar|crack\w* the door|overnight|unplug\w*|alarms?|creosote|roof|water)\b/i;

const methodNames: Partial<Record<Method, RegExp>> = {
  top_down: /top[-_ ]down|from the top/i,
  log_cabin: /log[-_ ]cabin/i,
  teepee: /te+pee|tipi/i,
  lean_to: /lean[-_]to/i,
};

/** An underscore counts as a space, since a model may write a code such as log_cabin. */
function clip(text: string, maxLength: number): string {
  const characters = [...text.replace(/[\s_]+/g, ' ').trim()];
  return characters.length > maxLength
    ? `${characters
        .slice(0, maxLength - 1)
        .join('')
        .trimEnd()}…`
    : characters.join('');
}

export function tidySeen(seen: string): string | undefined {
  return clip(seen, MAX_SEEN_LENGTH) || undefined;
}

/** Leaves out each sentence that strays onto the playbook's ground or argues for another method. */
export function tidySummary(
  summary: string,
  method: Method,
): string | undefined {
  const namesAnotherMethod = (sentence: string): boolean =>
    methods.some(
      other => other !== method && methodNames[other]?.test(sentence),
    );
  const kept = summary
    .split(/(?<=[.!?])\s+/)
    .filter(sentence => !playbookTopics.test(sentence))
    .filter(sentence => !namesAnotherMethod(sentence));
  return clip(kept.join(' '), MAX_SUMMARY_LENGTH) || undefined;
}

const riskyInstructions = [
  /\b(clos|shut|half|part|adjust|reduc|lower|throttl)[^.]*\b(damper|flue)/i,
  /\bdamper[^.]*\b(clos|shut|half|part|down)/i,
  /\b(close|shut|block|cover|seal|tape)\b[^.,]*\b(vents|air|inlet|intake|joint)/i,
  /\b(minimal|minimum|choke|overnight|for the night)\b/i,
  /\b(gasoline|petrol|kerosene|diesel|lighter fluid|accelerant|alcohol)/i,
  /\bopen\w* the ash|\bash (door|pan) (open|ajar)|\bdoor (ajar|open|cracked)/i,
  /\b(carry|take|remove)\b[^.]*\b(burning|smoking|smoldering) log/i,
  /\b(pour|throw|splash|spray)\w*[^.]*\bwater/i,
  /\b(bypass|jump|disable|silence)\w*[^.]*\b(switch|sensor|alarm)/i,
  /\bunplug|\bburn\w*[^.]*\bcreosote|\b(climb|on the roof)/i,
];

/**
 * Whether a service's instruction touches on something never to advise. It errs
 * toward yes, since the only cost is that the playbook's own wording is used.
 */
export function soundsRisky(instruction: string): boolean {
  return riskyInstructions.some(pattern => pattern.test(instruction));
}

export function mentionsControls(instruction: string): boolean {
  return /\b(dampers?|flue|vents?|air\w*|levers?|controls?)\b/i.test(
    instruction,
  );
}
