import { bodyOf, type Client, type Reply } from './client';

/** One grey pixel. */
export const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNoAAAAggCBd81ytgAAAABJRU5ErkJggg==',
  'base64',
);

export function photoForm(purpose: string, bytes: Buffer = PNG): FormData {
  const form = new FormData();
  form.set('purpose', purpose);
  form.set('file', new Blob([new Uint8Array(bytes)], { type: 'image/png' }), 'photo.png');
  return form;
}

export function upload(client: Client, purpose: string, bytes?: Buffer): Promise<Reply> {
  return client.request('POST', '/media', photoForm(purpose, bytes));
}

export async function addPhoto(client: Client, purpose: string, bytes?: Buffer): Promise<string> {
  return bodyOf(await upload(client, purpose, bytes)).photoKey;
}
