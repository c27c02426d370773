import { serveWeb } from '../../../scripts/serve-web';

export default async function startServer() {
  const { url, close } = await serveWeb();
  process.env.DAYMARK_URL = url;
  return close;
}
