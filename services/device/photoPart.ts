import {exists} from '@dr.pogodin/react-native-fs';

interface FilePart {
  uri: string;
  name: string;
  type: string;
}

/** A photo in the form that React Native's FormData uploads from disk. */
export async function photoPart(uri: string): Promise<FilePart> {
  // `fetch` would report a missing file as a network error.
  if (!(await exists(uri))) {
    throw new Error(`There is no photo at ${uri}`);
  }
  // The file's own name would let the service link two requests to one phone.
  return {uri, name: 'photo.jpg', type: 'image/jpeg'};
}
