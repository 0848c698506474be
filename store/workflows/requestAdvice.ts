import type {Advice} from '../../models/advice';
import {AnalysisFailure, type FailureCode} from '../../models/failures';
import type {AnalysisRequest} from '../../models/request';
import {readAdvice} from '../../playbook';
import type {Watched} from '../../services';
import type {Workflow, WorkflowContext} from './workflow';

const TIMEOUT_MS = 30_000;

interface Question {
  analysisId: string;
  request: AnalysisRequest;
  photoNames: string[];
}

interface Handlers {
  onAdvice: (advice: Advice) => Promise<void> | void;
  onFailure: (errorCode: FailureCode) => void;
}

/** Returns the function that stops watching. */
function watchDeadline(
  inForeground: Watched<boolean>,
  onPassed: () => void,
): () => void {
  const deadline = Date.now() + TIMEOUT_MS;
  const timer = setTimeout(onPassed, TIMEOUT_MS);
  // Timers stand still in the background, so the clock decides on return.
  const unsubscribe = inForeground.subscribe(() => {
    if (inForeground.current() && Date.now() >= deadline) {
      onPassed();
    }
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

async function ask(
  {request, photoNames}: Question,
  signal: AbortSignal,
  {analysisClient, online, photoFiles}: WorkflowContext,
): Promise<Advice | FailureCode> {
  if (photoNames.length === 0) {
    return 'no_photo';
  }
  if (!online.current()) {
    return 'offline';
  }
  try {
    const uris = photoNames.map(name => photoFiles.uriOf(name));
    const body = await analysisClient.analyze(request, uris, signal);
    return readAdvice(body, request) ?? 'invalid_response';
  } catch (error) {
    return error instanceof AnalysisFailure ? error.code : 'invalid_response';
  }
}

export function abortRequest(analysisId: string): Workflow<void> {
  return (_dispatch, _getState, {requestsInFlight}) => {
    requestsInFlight.get(analysisId)?.abort();
    requestsInFlight.delete(analysisId);
  };
}

/** Sends the request at once and calls one handler, or neither if it is aborted. */
export function requestAdvice(
  question: Question,
  {onAdvice, onFailure}: Handlers,
): Workflow {
  return async (dispatch, _getState, context) => {
    const {analysisId} = question;
    const controller = new AbortController();
    dispatch(abortRequest(analysisId));
    context.requestsInFlight.set(analysisId, controller);

    const stopWatching = watchDeadline(context.inForeground, () => {
      dispatch(abortRequest(analysisId));
      onFailure('timeout');
    });
    controller.signal.addEventListener('abort', stopWatching);

    const answer = await ask(question, controller.signal, context);
    if (controller.signal.aborted) {
      return;
    }
    stopWatching();
    context.requestsInFlight.delete(analysisId);
    if (typeof answer === 'string') {
      onFailure(answer);
    } else {
      await onAdvice(answer);
    }
  };
}
