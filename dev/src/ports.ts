import { once } from 'node:events';
import { createServer, type Server } from 'node:net';

/**
 * Tries every port before anything starts, so that a second `npm run dev`
 * stops before it touches the first one's database.
 *
 * @param ports By the name of the setting that moves each.
 * @throws in one line that says what to change.
 */
export async function checkPortsFree(
  ports: Record<string, number>,
): Promise<void> {
  const probes: Server[] = [];
  try {
    for (const [name, port] of Object.entries(ports)) {
      const probe = createServer().listen(port);
      await once(probe, 'listening').catch((cause: unknown) => {
        throw new Error(
          `Port ${port} is taken. Stop what is using it, or put ${name}=${port + 10} in .env.`,
          { cause },
        );
      });
      probes.push(probe);
    }
  } finally {
    for (const probe of probes) probe.close();
  }
}
