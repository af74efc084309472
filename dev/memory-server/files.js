import express from 'express';

import { ApiError } from './apiError';

import { detectInvoiceMime } from '@/domain/invoices';
import { MAX_INVOICE_BYTES } from '@/domain/limits';
import { computeSha256 } from '@test/factories';

const HEADER_BYTE_COUNT = 16;

/** Keeps no bytes, since this server has no download route: only `userId/storageKey` in `fileKeys`. */
export function createFileRouter(fileKeys) {
  const readBody = express.raw({ type: 'multipart/form-data', limit: Infinity });

  return express.Router().put('/files/:storageKey', readBody, async (request, response) => {
    const { storageKey } = request.params;
    const bytes = await readFileField(request);
    if (bytes.length > MAX_INVOICE_BYTES) throw new ApiError(413, 'file_too_large');
    const mime = detectMime(bytes);
    if (computeSha256(bytes) !== storageKey) throw new ApiError(422, 'hash_mismatch');

    fileKeys.add(`${request.user.id}/${storageKey}`);
    response.json({ storageKey, mime, sizeBytes: bytes.length });
  });
}

async function readFileField(request) {
  try {
    const headers = { 'Content-Type': request.get('Content-Type') };
    const form = await new Response(request.body, { headers }).formData();
    return Buffer.from(await form.get('file').arrayBuffer());
  } catch {
    throw new ApiError(422, 'invalid_request', { message: 'Expected a multipart field "file".' });
  }
}

function detectMime(bytes) {
  try {
    return detectInvoiceMime(bytes.subarray(0, HEADER_BYTE_COUNT));
  } catch {
    throw new ApiError(415, 'unsupported_file_type');
  }
}
