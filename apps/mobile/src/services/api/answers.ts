import type { z } from 'zod';
import { ApiError, failureOf } from '../failure';

type Bytes = Uint8Array<ArrayBuffer>;

/** An answer that does not fit, such as a Wi-Fi portal's page, is a fault and never a refusal. */
function refuseAsForeign(): never {
  throw new ApiError('server', failureOf('unexpected'));
}

export function jsonOf<Result>(schema: z.ZodType<Result>): (response: Response) => Promise<Result> {
  return async (response) => {
    const text = await response.text();
    try {
      return schema.parse(JSON.parse(text));
    } catch {
      return refuseAsForeign();
    }
  };
}

export async function readNothing({ status }: Response): Promise<void> {
  if (status !== 204) refuseAsForeign();
}

/** By the stream, which fails when it is cut off. Android's `arrayBuffer` gives the part as all. */
async function readBytes({ body, headers }: Response): Promise<Bytes> {
  const reader = (body ?? refuseAsForeign()).getReader();
  const parts: Uint8Array[] = [];
  for (let next = await reader.read(); !next.done; next = await reader.read()) {
    parts.push(next.value);
  }
  const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  // Android's stream, too, misses a cut that came before it was opened.
  const promised = headers.has('content-encoding') ? 0 : Number(headers.get('content-length'));
  return bytes.length < promised ? refuseAsForeign() : bytes;
}

const bytesWith =
  (header: string, start: string) =>
  async (response: Response): Promise<Bytes> =>
    response.headers.get(header)?.startsWith(start) ? readBytes(response) : refuseAsForeign();

export const readImage = bytesWith('content-type', 'image/');
export const readAttachment = bytesWith('content-disposition', 'attachment');
