import { serveWeb } from '@/scripts/support/serve';

export default async function serveApp() {
  const { url, server } = await serveWeb(0);
  process.env.APP_URL = url;
  return () => void server.close();
}
