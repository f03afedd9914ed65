import { serveFolder } from "@/scripts/staticServer";

export default async function serveBuild() {
  const { address, close } = await serveFolder("dist/web");
  process.env.PREVIEW_ADDRESS = address;
  return close;
}
