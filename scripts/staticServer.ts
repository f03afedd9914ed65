import { createServer } from "node:http";
import sirv from "sirv";

/** Serves an exported build on this machine only. Port 0 takes any free one. */
export function serveFolder(folder: string, port = 0) {
  const server = createServer(sirv(folder, { etag: true }));
  return new Promise<{ address: string; close: () => void }>((resolve) => {
    server.listen(port, "127.0.0.1", () => {
      const { port: bound } = server.address() as { port: number };
      resolve({ address: `http://127.0.0.1:${bound}`, close: () => server.close() });
    });
  });
}
