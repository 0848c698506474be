export {advise} from './advise';
export {airflowAt} from './airflow';
export {carryFlagsOver} from './carryFlagsOver';
export {
  burnFirstAid,
  clearEmergencies,
  emergencyNumbers,
  emergencyOf,
  emergencyPlans,
} from './emergencies';
export {firstAid} from './firstAid';
export {hasBurnAdvice} from './guidance';
export {guideForDiagnosis, guideForFlag, guideForMethod} from './guides';
export {methodsFor} from './methods';
export {narrowDown} from './narrowDown';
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
