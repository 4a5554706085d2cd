import { startAppServer } from './browser';

/** Starts one server for all workers and returns its teardown. */
export default async function startSharedServer(): Promise<() => Promise<void>> {
  const server = await startAppServer();
  process.env.SWINGTAG_URL = server.url;
  return server.close;
}
