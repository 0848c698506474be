import type {Method, Symptom} from '../../models/enums';
import type {LogEntry} from '../../models/logEntry';
import type {AnalysisRequest} from '../../models/request';
import type {SceneId} from '../scenes/catalog';

/** One fire, as its owner would tell it. The playbook supplies the advice. */
export interface Story extends Pick<LogEntry, 'title' | 'rating' | 'outcome'> {
  daysAgo: number;
  hour: number;
  scene: SceneId;
  place: Pick<LogEntry, 'placeLabel' | 'lat' | 'lng'>;
  method: Method;
  fuels: AnalysisRequest['userFuels'];
  notes?: string;
  /** With symptoms, the analysis is a diagnosis. */
  symptoms?: Symptom[];
  /** The entry's photos, where they are not just the scene that was analyzed. */
  photos?: SceneId[];
}
