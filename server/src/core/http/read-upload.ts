import type { FastifyRequest } from 'fastify';
import { Refusal } from '../refusal';

export async function readUpload(request: FastifyRequest, maxBytes: number) {
  if (!request.isMultipart()) return undefined;
  try {
    const part = await request.file({ limits: { fileSize: maxBytes, files: 1, fields: 10 } });
    return part?.fieldname === 'file' ? { name: part.filename, bytes: await part.toBuffer() } : undefined;
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new Refusal('too_large', { limit: `${maxBytes / 1024 / 1024} MB` });
    }
    throw new Refusal('unreadable', { problem: 'the upload is broken or incomplete. Send it again.' });
  }
}
