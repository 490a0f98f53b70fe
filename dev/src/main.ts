import { loadEnvFile, reasonOf, setting } from '@jodi/server';
import { runApp } from './app';
import { startDevServer } from './dev-server';
import { readOptions } from './options';
import { checkPortsFree } from './ports';
import { welcome } from './welcome';

// The handlers stay on, since npm and tsx each pass the same Ctrl-C along.
const interrupted = new Promise((resolve) => {
  process.on('SIGINT', resolve).on('SIGTERM', resolve).on('SIGHUP', resolve);
});

try {
  loadEnvFile();
  const { at, seed, feed, app: withApp, appPort } = readOptions(process.argv);
  const port = setting('PORT');
  const operatorPort = setting('OPERATOR_PORT');
  await checkPortsFree({
    PORT: port,
    OPERATOR_PORT: operatorPort,
    ...(withApp && { APP_PORT: appPort }),
  });

  const server = await startDevServer({
    at,
    seed,
    host: setting('PUBLIC_HOST') ?? '0.0.0.0',
    port,
    operatorHost: setting('OPERATOR_HOST'),
    operatorPort,
    // Named for the port, so that two checkouts can run side by side.
    databaseName: `jodi_dev_${port}`,
  });
  try {
    console.log(welcome(server, withApp ? { appPort, feed } : undefined));
    const apiPort = new URL(server.publicUrl).port;
    if (withApp) await runApp({ appPort, apiPort, feed }, interrupted);
    else await interrupted;
  } finally {
    await server.close();
  }
} catch (error) {
  console.error(reasonOf(error));
  process.exitCode = 1;
}
