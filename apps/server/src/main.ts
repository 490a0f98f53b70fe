import { LIMITS } from './core/limits';
import { reasonOf } from './core/log';
import { loadEnvFile, setting } from './core/settings';
import { startServer } from './server';

try {
  loadEnvFile();
  const server = await startServer({
    databaseUrl: setting('DATABASE_URL'),
    host: setting('PUBLIC_HOST'),
    port: setting('PORT'),
    operatorHost: setting('OPERATOR_HOST'),
    operatorPort: setting('OPERATOR_PORT'),
    clock: Date.now,
  });
  const stopped = new Promise((resolve) => {
    process.once('SIGTERM', resolve).once('SIGINT', resolve);
  });
  console.log(
    `Jodi Rail serves riders at ${server.publicUrl} and operators at ${server.operatorUrl}`,
  );

  await stopped;
  setTimeout(() => process.exit(), LIMITS.drainFor).unref();
  await server.close();
} catch (error) {
  console.error(reasonOf(error));
  process.exitCode = 1;
}
