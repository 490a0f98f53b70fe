import type * as v from 'valibot';
import type { ChangeContext, Context } from '../feature';

export type Role = 'full' | 'read-only' | 'tracker';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Whoever is calling. */
export interface Key {
  id: number;
  name: string;
  role: Role;
}

/** Knows the keys, and keeps the record of what each has changed. */
export interface Gatekeeper {
  /** Gives nothing for an unknown or revoked key. */
  identify: (context: Context, secret: string) => Promise<Key | undefined>;
  record: (
    context: ChangeContext,
    change: { method: string; path: string; body: unknown },
  ) => Promise<void>;
}

/** An endpoint that needs a key. Its schemas validate it and describe it. */
export interface OperatorRoute<
  Params = unknown,
  Query = unknown,
  Body = unknown,
> {
  method: Method;
  path: string;
  summary: string;
  /** The key that it takes. A full key also opens `read-only` routes. */
  role: Role;
  /** Finds the key in unchecked input, for devices that set no headers. */
  secretIn?: (request: { query: unknown; body: unknown }) => string | undefined;
  /** It answers from views, and so with 503 when they are stale. */
  isLive?: boolean;
  params?: v.GenericSchema<unknown, Params>;
  query?: v.GenericSchema<unknown, Query>;
  body?: v.GenericSchema<unknown, Body>;
  /** Describes a JSON answer. */
  response?: v.GenericSchema;
  /** For an answer that is not JSON. */
  contentType?: string;
  /**
   * Runs in one transaction. Returning nothing answers 204.
   *
   * @throws Refusal to answer 4xx and change nothing.
   */
  handle(
    request: { params: Params; query: Query; body: Body },
    context: ChangeContext,
  ): unknown;
}

/** Declares an operator route, typing its request from its schemas. */
export function operatorRoute<Params, Query, Body>(
  route: OperatorRoute<Params, Query, Body>,
): OperatorRoute {
  return route;
}
