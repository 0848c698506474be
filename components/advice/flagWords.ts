import type {SafetyFlag} from '../../models/advice';

interface FlagWords {
  headline: string;
  action: string;
}

/** Splits a flag's message after its first sentence, which names the danger. */
export function flagWords({message}: SafetyFlag): FlagWords {
  const end = message.search(/[.!?]\s/);
  return end === -1
    ? {headline: message, action: ''}
    : {headline: message.slice(0, end + 1), action: message.slice(end + 2)};
}
