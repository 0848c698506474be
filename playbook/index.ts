export {advise} from './advise';
export {airflowAt, type Airflow} from './airflow';
export {carryFlagsOver} from './carryFlagsOver';
export {
  burnFirstAid,
  clearEmergencies,
  emergencyNumbers,
  emergencyOf,
  emergencyPlan,
} from './emergencies';
export {firstAid} from './firstAid';
export {guideForDiagnosis, guideForFlag, guideForMethod} from './guides';
export {methodsFor} from './methods';
export {narrowDown, type NarrowStep} from './narrowDown';
export {
  observableCauses,
  observableHazards,
  observationSchema,
  type Observation,
} from './observation';
export {readAdvice} from './readAdvice';
export {
  isAlight,
  needsSetupConfirmation,
  openingPhase,
  type Problem,
} from './situation';
