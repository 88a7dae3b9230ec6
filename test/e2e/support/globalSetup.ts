import { startWebApp } from './webApp';

export default async function setUpWebApp() {
  const webApp = await startWebApp();
  // Worker processes inherit the environment.
  process.env.WEB_APP_URL = webApp.url;
  return webApp.close;
}
