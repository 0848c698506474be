import type {AnalysisRequest} from '../../models/request';
import type {Observation} from '../../playbook';

export interface VisionModel {
  /**
   * Says what these upright JPEGs show, or rejects with a ServiceError. The
   * signal aborts when time runs out or the caller hangs up.
   */
  observe: (
    photos: Buffer[],
    request: AnalysisRequest,
    signal: AbortSignal,
  ) => Promise<Observation>;
}
