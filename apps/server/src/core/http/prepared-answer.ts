import { negotiate } from '@fastify/accept-negotiator';
import { hash } from 'node:crypto';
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

/** A JSON answer that is compressed at most once in each encoding. */
export interface PreparedAnswer {
  json: string;
  /** From the content alone, so that every process gives the same. */
  etag: string;
  bodyIn: (encoding: Encoding) => Buffer;
}

export function prepareAnswer(json: string): PreparedAnswer {
  const bodies: Partial<Record<Encoding, Buffer>> = {};
  return {
    json,
    etag: `"${hash('sha1', json, 'base64url')}"`,
    bodyIn: (encoding) => (bodies[encoding] ??= ENCODERS[encoding](json)),
  };
}

export function encodingFor(acceptEncoding = ''): Encoding {
  return negotiate(acceptEncoding, ['br', 'gzip']) ?? 'identity';
}
