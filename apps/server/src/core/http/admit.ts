import type { FastifyRequest } from 'fastify';
import { databaseUnavailable } from '../database/failures';
import { Refusal } from '../refusal';
import type { Store } from '../store/store';
import type { Gatekeeper, Key, OperatorRoute, Role } from './operator-route';

const OPENS: Record<Role, Role[]> = {
  full: ['full', 'read-only'],
  'read-only': ['read-only'],
  tracker: ['tracker'],
};

function bearerOf({ headers }: FastifyRequest): string | undefined {
  return /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
}

/**
 * The key that a request carries.
 *
 * @throws Refusal unless it is a current key that opens the route.
 */
export async function admit(
  request: FastifyRequest,
  { role, secretIn }: Pick<OperatorRoute, 'role' | 'secretIn'>,
  { store, gatekeeper }: { store: Store; gatekeeper: Gatekeeper },
): Promise<Key> {
  const secret = (secretIn ?? bearerOf)(request);
  if (!secret) {
    const place = secretIn ? 'the device id' : 'Authorization: Bearer KEY';
    throw new Refusal(`Send a key, as ${place}`, 401);
  }

  if (!store.isConnected()) throw databaseUnavailable();
  const key = await gatekeeper.identify(store.context, secret);
  if (!key) throw new Refusal('The key is unknown or revoked', 401);
  if (!OPENS[key.role].includes(role)) {
    throw new Refusal(`This needs a ${role} key, not a ${key.role} one`, 403);
  }
  return key;
}
