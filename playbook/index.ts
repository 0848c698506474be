export {
  observableCauses,
  observableHazards,
  observationSchema,
  type Observation,
} from './observation';
