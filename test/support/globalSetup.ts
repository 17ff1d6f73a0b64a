import { serveSite } from '../../dev/site/serveSite';

export default async function globalSetup() {
  const site = await serveSite();
  process.env.BOOTPIN_URL = site.url;
  return () => site.close();
}
