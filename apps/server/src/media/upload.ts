import { LIMITS, parseOrRefuse, RuleError } from '@cashier/core';
import type { FastifyError, FastifyRequest } from 'fastify';
import { fileTypeFromBuffer } from 'file-type';
import { z } from 'zod';
import { Refusal } from '../http/refusal';
import type { PhotoRow } from './tables';

export const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

const FORM_LIMITS = { fileSize: LIMITS.photoBytes, files: 1, fields: 5, fieldSize: 1024 };
const formSchema = z.object({
  purpose: z.enum(['product', 'selfie']),
  file: z.instanceof(Buffer, { error: 'required' }),
});

async function readForm(request: FastifyRequest): Promise<Record<string, unknown>> {
  const fields = new Map<string, unknown>();
  try {
    for await (const part of request.parts({ limits: FORM_LIMITS })) {
      fields.set(part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value);
    }
  } catch (error) {
    // Nothing but the client's own bytes is at work here.
    const isTooLarge = (error as FastifyError).code === 'FST_REQ_FILE_TOO_LARGE';
    throw isTooLarge ? new Refusal('photo_too_large') : new RuleError('invalid', 'file');
  }
  return Object.fromEntries(fields);
}

/** The type comes from the file's own bytes, never from its name or declared type. */
export async function readUpload(
  request: FastifyRequest,
): Promise<Pick<PhotoRow, 'purpose' | 'contentType' | 'bytes'>> {
  if (!request.isMultipart()) throw new Refusal('unsupported_type');
  const { purpose, file } = parseOrRefuse(formSchema, await readForm(request));
  const type = await fileTypeFromBuffer(file).catch(() => undefined);
  if (!type || !IMAGE_TYPES.includes(type.mime)) throw new Refusal('not_an_image');
  return { purpose, contentType: type.mime, bytes: file };
}
