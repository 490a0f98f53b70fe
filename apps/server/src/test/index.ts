export { createOwnDatabase } from './own-database';
export { startTestServer, type TestServer } from './test-server';
