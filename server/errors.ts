import type {ServiceErrorCode} from '../models/failures';
import {MAX_PHOTOS} from '../models/photo';

const failures: Record<ServiceErrorCode, [status: number, message: string]> = {
  bad_request: [400, 'Send a complete multipart/form-data request.'],
  bad_field: [400, 'A field is missing or wrong.'],
  no_photo: [400, 'Send at least one JPEG in a file part named photos.'],
  too_many_photos: [400, `Send at most ${MAX_PHOTOS} photos.`],
  not_found: [404, 'This service answers POST /v1/analyze and GET /health.'],
  upload_timeout: [408, 'The upload took too long.'],
  photo_too_large: [413, 'A photo is too large.'],
  not_jpeg: [415, 'A photo is not a JPEG.'],
  damaged_photo: [422, 'A photo is damaged or cut short.'],
  rate_limited: [429, 'Too many requests came from this address.'],
  internal_error: [500, 'The service failed unexpectedly.'],
  model_refused: [502, 'The vision model declined to analyze these photos.'],
  model_invalid: [502, 'The vision model’s answer could not be read.'],
  model_unavailable: [503, 'The vision model is overloaded or unavailable.'],
  busy: [503, 'Too many analyses are running at once.'],
  daily_limit: [
    503,
    'The service has reached its limit of analyses for today.',
  ],
  model_timeout: [504, 'The vision model did not answer in time.'],
};

interface Details {
  /** Replaces the code's usual message with one that is more exact. */
  message?: string;
  retryAfterSeconds?: number;
  /** The HTTP status that the model's endpoint answered with, for the log. */
  modelStatus?: number;
}

export class ServiceError extends Error {
  readonly code: ServiceErrorCode;
  readonly statusCode: number;
  readonly retryAfterSeconds?: number;
  readonly modelStatus?: number;

  constructor(code: ServiceErrorCode, details: Details = {}) {
    const [statusCode, message] = failures[code];
    super(details.message ?? message);
    this.code = code;
    this.statusCode = statusCode;
    this.retryAfterSeconds = details.retryAfterSeconds;
    this.modelStatus = details.modelStatus;
  }
}
