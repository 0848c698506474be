import {z} from 'zod';
import {
  AnalysisFailure,
  serviceErrorCodes,
  type FailureCode,
} from '../models/failures';
import {parseJson} from '../models/json';
import type {AnalysisRequest} from '../models/request';
import type {AnalysisClient} from './analysisClient';

const serviceErrorSchema = z.object({code: z.enum(serviceErrorCodes)});

/** React Native's FormData takes a file by its URI, and a browser's takes a Blob. */
type PhotoPart = Blob | {uri: string; name: string; type: string};

interface Options {
  baseUrl: string;
  /** Rejects when the file is missing. */
  photoPart: (uri: string) => Promise<PhotoPart>;
}

function failAs(code: FailureCode): () => never {
  return () => {
    throw new AnalysisFailure(code);
  };
}

function toForm(request: AnalysisRequest, photos: PhotoPart[]): FormData {
  const form = new FormData();
  for (const [field, value] of Object.entries(request)) {
    form.append(field, JSON.stringify(value));
  }
  for (const photo of photos) {
    form.append('photos', photo as Blob);
  }
  return form;
}

export function createHttpAnalysisClient({
  baseUrl,
  photoPart,
}: Options): AnalysisClient {
  const url = `${baseUrl.replace(/\/+$/, '')}/v1/analyze`;

  return {
    async analyze(request, photoUris, signal): Promise<unknown> {
      const photos = await Promise.all(
        photoUris.map(uri => photoPart(uri)),
      ).catch(failAs('photo_missing'));
      const response = await fetch(url, {
        method: 'POST',
        body: toForm(request, photos),
        credentials: 'omit',
        signal,
      }).catch(failAs('network'));
      const text = await response.text().catch(failAs('network'));

      const body = parseJson(text);
      if (!response.ok) {
        const {data: error} = serviceErrorSchema.safeParse(body);
        throw new AnalysisFailure(error?.code ?? 'http_error');
      }
      if (body === undefined) {
        throw new AnalysisFailure('invalid_response');
      }
      return body;
    },
  };
}
