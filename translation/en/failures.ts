import type {FailureCode} from '../../models/failures';

const outOfStep =
  'The analysis service did not understand the request. Update Ingle, then try again.';
const serviceFault =
  'The analysis service ran into a problem. Try again in a moment.';

const analysis = {
  bad_request: outOfStep,
  bad_field: outOfStep,
  not_found: outOfStep,
  no_photo: 'No photo reached the analysis service. Add one and try again.',
  too_many_photos:
    'An analysis takes up to three photos. Remove one and try again.',
  photo_too_large: 'One of the photos is too large. Replace it and try again.',
  not_jpeg:
    'One of the photos is in a format that cannot be read. Replace it and try again.',
  damaged_photo: 'One of the photos arrived damaged. Try again, or replace it.',
  upload_timeout:
    'The photos took too long to upload. Move to a stronger signal, or send fewer.',
  rate_limited:
    'You have asked for many analyses in a short time. Wait a minute and try again.',
  busy: 'The analysis service is busy. Try again in a few seconds.',
  daily_limit:
    'The analysis service has reached its limit for today. The guides still work.',
  model_refused:
    'The AI would not read these photos. Try one that shows only the fire and what is around it.',
  model_invalid:
    'The AI’s answer made no sense, so Ingle is not showing it. Try again.',
  model_unavailable:
    'The AI is not available right now. Try again in a moment.',
  model_timeout: 'The AI took too long to answer. Try again.',
  internal_error: serviceFault,
  http_error: serviceFault,
  offline: 'Your phone was offline, so nothing was sent.',
  network:
    'Ingle could not reach the analysis service. Check your connection and try again.',
  timeout:
    'No answer came within 30 seconds. Check your connection and try again.',
  invalid_response:
    'The answer could not be read, so Ingle is not showing it. Try again.',
  photo_missing:
    'One of the photos is no longer on this phone. Replace it and try again.',
  interrupted: 'Ingle was closed before the answer came.',
} satisfies Record<FailureCode, string>;

export const failures = {
  analysis,
  save: {
    disk_full: 'Your phone’s storage is full. Free some space and try again.',
    unreadable_photo: 'That file could not be read as a photo. Try another.',
    write_failed: 'Ingle could not write to your phone’s storage. Try again.',
  },
  camera: 'The camera could not take a photo. Try again.',
  library: 'That photo could not be opened from your library. Try again.',
  load: 'Ingle could not read its data on this phone. Nothing has been changed or deleted.',
  render:
    'Something went wrong while showing this screen. Your log is unchanged.',
  backToHome: 'Back to Home',
};
