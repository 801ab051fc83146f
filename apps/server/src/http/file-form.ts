import { RuleError, type RefusalCode } from '@cashier/core';
import type { FastifyError, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { Refusal } from './refusal';

export const fileField = z.instanceof(Buffer, { error: 'required' });

/** The fields of a multipart form that has one file, of at most `fileSize` bytes. */
export async function readFileForm(
  request: FastifyRequest,
  fileSize: number,
  tooLarge: RefusalCode,
): Promise<Record<string, unknown>> {
  if (!request.isMultipart()) throw new Refusal('unsupported_type');
  const limits = { fileSize, files: 1, fields: 5, fieldSize: 8192 };
  const fields = new Map<string, unknown>();
  try {
    for await (const part of request.parts({ limits })) {
      fields.set(part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value);
    }
  } catch (error) {
    // Nothing but the client's own bytes is at work here.
    const isTooLarge = (error as FastifyError).code === 'FST_REQ_FILE_TOO_LARGE';
    throw isTooLarge ? new Refusal(tooLarge) : new RuleError('invalid', 'file');
  }
  return Object.fromEntries(fields);
}
