import { existsSync } from 'node:fs';
import { env } from 'node:process';
import * as v from 'valibot';
import { validate } from './validate';

const PORT_MESSAGE = 'must be a port number, up to 65535';

const portSchema = v.pipe(
  v.string(),
  v.digits(PORT_MESSAGE),
  v.toNumber(),
  v.maxValue(65_535, PORT_MESSAGE),
);

const SETTINGS = {
  DATABASE_URL: v.message(
    v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//)),
    "must be set to PostgreSQL's address, such as postgres://user:password@localhost:5432/jodi",
  ),
  PUBLIC_HOST: v.optional(v.string()),
  PORT: v.optional(portSchema, '4000'),
  OPERATOR_HOST: v.optional(v.string(), '127.0.0.1'),
  OPERATOR_PORT: v.optional(portSchema, '4001'),
  OPERATOR_URL: v.optional(
    v.message(
      v.pipe(v.string(), v.url(), v.startsWith('http')),
      'must be an address such as http://127.0.0.1:4001',
    ),
  ),
  OPERATOR_KEY: v.message(
    v.pipe(v.string(), v.trim(), v.regex(/^[!-~]+$/)),
    'must be set to a key. Make one with: ops key create NAME',
  ),
};

/** Adds a `.env` file's settings to those that are not already set. */
export function loadEnvFile(path: string | URL = '.env'): void {
  if (existsSync(path)) process.loadEnvFile(path);
}

/**
 * A setting from the environment. An empty one counts as not set.
 *
 * @throws if it is malformed, or missing and without a default.
 */
export function setting<Name extends keyof typeof SETTINGS>(
  name: Name,
): v.InferOutput<(typeof SETTINGS)[Name]> {
  const text = env[name];
  const result = validate(SETTINGS[name], text === '' ? undefined : text, name);
  if ('error' in result) throw result.error;
  return result.value;
}
