import { LIMITS, parseOrRefuse } from '@cashier/core';
import type { FastifyRequest } from 'fastify';
import { fileTypeFromBuffer } from 'file-type';
import { z } from 'zod';
import { fileField, readFileForm } from '../http/file-form';
import { Refusal } from '../http/refusal';
import type { PhotoRow } from './tables';

const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

const formSchema = z.object({
  purpose: z.enum(['product', 'selfie']),
  file: fileField,
});

/** The type comes from the file's own bytes, never from its name or declared type. */
export async function readUpload(
  request: FastifyRequest,
): Promise<Pick<PhotoRow, 'purpose' | 'contentType' | 'bytes'>> {
  const form = await readFileForm(request, LIMITS.photoBytes, 'photo_too_large');
  const { purpose, file } = parseOrRefuse(formSchema, form);
  const type = await fileTypeFromBuffer(file).catch(() => undefined);
  if (!type || !IMAGE_TYPES.includes(type.mime)) throw new Refusal('not_an_image');
  return { purpose, contentType: type.mime, bytes: file };
}
