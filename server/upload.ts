import type {MultipartFile} from '@fastify/multipart';
import type {FastifyRequest} from 'fastify';
import {MAX_PHOTOS} from '../models/photo';
import type {AnalysisRequest} from '../models/request';
import {ServiceError} from './errors';
import {readFields, type Field} from './fields';
import {preparePhoto} from './photos';

const MAX_PHOTO_MEGABYTES = 4;

const limits = {
  fileSize: MAX_PHOTO_MEGABYTES * 1024 * 1024,
  fieldSize: 1024,
  parts: 32,
};

interface Upload {
  /** Ready for the model. The originals are not kept. */
  photos: Buffer[];
  analysisRequest: AnalysisRequest;
}

/** Stops at the size limit, where `toBuffer()` would wait for the rest of the file. */
async function readPhoto({fieldname, file}: MultipartFile): Promise<Buffer> {
  if (fieldname.trim().toLowerCase() !== 'photos') {
    throw new ServiceError('bad_field', {
      message: `A file part is named “${fieldname}”. Name each one photos.`,
    });
  }
  const chunks: Buffer[] = [];
  for await (const chunk of file) {
    if (file.truncated) {
      break;
    }
    chunks.push(chunk);
  }
  if (file.truncated) {
    throw new ServiceError('photo_too_large', {
      message: `A photo is larger than ${MAX_PHOTO_MEGABYTES} MB.`,
    });
  }
  return Buffer.concat(chunks);
}

/** Reads the multipart body into memory. Nothing touches the disk. */
export async function readUpload(request: FastifyRequest): Promise<Upload> {
  const photos: Buffer[] = [];
  const fields: Field[] = [];
  try {
    for await (const part of request.parts({limits})) {
      if (part.type === 'field') {
        fields.push({name: part.fieldname, value: part.value});
      } else if (photos.length < MAX_PHOTOS) {
        photos.push(await readPhoto(part));
      } else {
        throw new ServiceError('too_many_photos');
      }
    }
  } catch (error) {
    throw error instanceof ServiceError
      ? error
      : new ServiceError('bad_request');
  }
  if (photos.length === 0) {
    throw new ServiceError('no_photo');
  }
  return {
    analysisRequest: readFields(fields),
    photos: await Promise.all(photos.map(preparePhoto)),
  };
}
