import * as v from 'valibot';
import { refusalSchema } from '../http/fields';
import type { Method } from '../http/operator-route';
import { reasonOf } from '../log';
import { Refusal } from '../refusal';

/**
 * Calls the operator API, and gives its JSON answer if it has one.
 *
 * @throws Refusal with the server's message, for any answer but 2xx.
 */
export type OperatorClient = (
  method: Method,
  path: string,
  body?: unknown,
) => Promise<unknown>;

const TIMEOUT = 15_000;

/** Sends one request with a key, and gives the answer whatever its status. */
export async function sendAsOperator(
  url: string,
  key: string,
  method: Method,
  body?: unknown,
): Promise<{ status: number; body: unknown }> {
  const response = await fetch(url, {
    method,
    headers: {
      authorization: `Bearer ${key}`,
      ...(body !== undefined && { 'content-type': 'application/json' }),
    },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(TIMEOUT),
  }).catch((error: unknown) => {
    const cause = error instanceof TypeError ? (error.cause ?? error) : error;
    throw new Error(
      `Cannot reach the server at ${new URL(url).origin}: ${reasonOf(cause)}. Start it, or set OPERATOR_URL.`,
      { cause },
    );
  });

  const isJson = response.headers.get('content-type')?.includes('json');
  const text = await response.text();
  return {
    status: response.status,
    body: isJson ? JSON.parse(text) : undefined,
  };
}

export function createOperatorClient(
  operatorUrl: string,
  key: string,
): OperatorClient {
  const base = operatorUrl.replace(/\/$/, '');
  return async (method, path, sent) => {
    const { status, body } = await sendAsOperator(
      base + path,
      key,
      method,
      sent,
    );
    if (status < 300) return body;
    throw new Refusal(
      v.is(refusalSchema, body) ? body.message : `${base} answered ${status}`,
      status,
    );
  };
}
