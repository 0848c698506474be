/** The `code` of every error that the service answers with. */
export const serviceErrorCodes = [
  'bad_request',
  'bad_field',
  'no_photo',
  'too_many_photos',
  'photo_too_large',
  'not_jpeg',
  'damaged_photo',
  'upload_timeout',
  'not_found',
  'rate_limited',
  'busy',
  'daily_limit',
  'model_refused',
  'model_invalid',
  'model_unavailable',
  'model_timeout',
  'internal_error',
] as const;
export type ServiceErrorCode = (typeof serviceErrorCodes)[number];

/** Why an analysis failed: what the service said, or what the phone found. */
export const failureCodes = [
  ...serviceErrorCodes,
  'offline',
  'network',
  'timeout',
  'http_error',
  'invalid_response',
  'photo_missing',
  'interrupted',
] as const;
export type FailureCode = (typeof failureCodes)[number];

export class AnalysisFailure extends Error {
  readonly code: FailureCode;

  constructor(code: FailureCode) {
    super(`The analysis failed: ${code}`);
    this.code = code;
  }
}
