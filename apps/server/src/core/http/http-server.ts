import {
  createServer,
  type IncomingMessage,
  type RequestListener,
  type Server,
  type ServerResponse,
} from 'node:http';

/** Returns whether it sent the response. */
export type FastPath = (
  request: IncomingMessage,
  response: ServerResponse,
) => boolean;

// `keepAliveTimeout` exceeds the longest poll interval, 60 s.
const TIMEOUTS = { requestTimeout: 30_000, keepAliveTimeout: 72_000 };

/** Tries `fastPath` for each request, then falls back to `handleRequest`. */
export function createHttpServer(
  handleRequest: RequestListener,
  fastPath?: FastPath,
): Server {
  const tryFastPath: FastPath = (request, response) => {
    // During shutdown, Fastify must see each request to close its connection.
    if (!fastPath || !server.listening) return false;
    try {
      return fastPath(request, response);
    } catch {
      // `handleRequest` hits the same error, logs it and responds with 500.
      return false;
    }
  };

  const server = createServer(TIMEOUTS, (request, response) => {
    if (!tryFastPath(request, response)) handleRequest(request, response);
  });
  return server;
}
