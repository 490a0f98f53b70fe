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

interface Encoded {
  body: Buffer;
  /** Names and values in turn, as `writeHead` takes them. */
  headers: string[];
}

/** A JSON answer that is compressed at most once in each encoding. */
export interface PreparedAnswer {
  json: string;
  /** From the content alone, so that every process gives the same. */
  etag: string;
  encodedIn: (encoding: Encoding) => Encoded;
}

function encode(json: string, encoding: Encoding): Encoded {
  const body = ENCODERS[encoding](json);
  const headers = {
    'content-type': 'application/json; charset=utf-8',
    'content-length': String(body.length),
    ...(encoding !== 'identity' && { 'content-encoding': encoding }),
  };
  return { body, headers: Object.entries(headers).flat() };
}

export function prepareAnswer(json: string): PreparedAnswer {
  const kept: Partial<Record<Encoding, Encoded>> = {};
  return {
    json,
    etag: `"${hash('sha1', json, 'base64url')}"`,
    encodedIn: (encoding) => (kept[encoding] ??= encode(json, encoding)),
  };
}

export function encodingFor(acceptEncoding = ''): Encoding {
  return negotiate(acceptEncoding, ['br', 'gzip']) ?? 'identity';
}
