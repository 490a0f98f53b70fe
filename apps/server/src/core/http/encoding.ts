import { negotiate } from '@fastify/accept-negotiator';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

const ENCODERS = {
  br: (json: string) =>
    brotliCompressSync(json, {
      params: {
        [constants.BROTLI_PARAM_QUALITY]: 5,
        [constants.BROTLI_PARAM_LGWIN]: 18,
      },
    }),
  gzip: (json: string) => gzipSync(json),
  identity: (json: string) => Buffer.from(json),
};

type Encoding = keyof typeof ENCODERS;

interface EncodedResponse {
  body: Buffer;
  /** Names and values in turn, as `writeHead` takes them. */
  headers: string[];
}

export type ResponseGetter = (encoding: Encoding) => EncodedResponse;

export function encodeJson(json: string, encoding: Encoding): EncodedResponse {
  const body = ENCODERS[encoding](json);
  const headers = {
    'content-type': 'application/json; charset=utf-8',
    'content-length': String(body.length),
    ...(encoding !== 'identity' && { 'content-encoding': encoding }),
  };
  return { body, headers: Object.entries(headers).flat() };
}

/** Calls `createResponse` at most once for each encoding. */
export function memoizeResponses(
  createResponse: ResponseGetter,
): ResponseGetter {
  const responses: Partial<Record<Encoding, EncodedResponse>> = {};
  return (encoding) => (responses[encoding] ??= createResponse(encoding));
}

// Real clients send a handful of distinct values. Others can send any number.
const MAX_CACHED_HEADERS = 100;
const encodingsByHeader = new Map<string, Encoding>();

export function chooseEncoding(acceptEncoding = ''): Encoding {
  const cached = encodingsByHeader.get(acceptEncoding);
  if (cached) return cached;

  const encoding = negotiate(acceptEncoding, ['br', 'gzip']) ?? 'identity';
  if (encodingsByHeader.size >= MAX_CACHED_HEADERS) encodingsByHeader.clear();
  encodingsByHeader.set(acceptEncoding, encoding);
  return encoding;
}
