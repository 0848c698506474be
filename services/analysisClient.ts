import type {AnalysisRequest} from '../models/request';

export interface AnalysisClient {
  /**
   * Sends the photos at these full URIs and resolves with the JSON body,
   * unchecked. Rejects with an `AnalysisFailure`.
   */
  analyze: (
    request: AnalysisRequest,
    photoUris: string[],
    signal: AbortSignal,
  ) => Promise<unknown>;
}
