import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

export type HttpServer = {
  origin: string;
  setHandler: (handler: RequestListener) => void;
  stop: () => Promise<void>;
};

/** Longer than any client's idle timeout, so the server never closes a socket being reused. */
const KEEP_ALIVE_TIMEOUT_MS = 120_000;

/** Listens before it has a handler, because a handler can need the origin. Port 0 picks a free one. */
export const listen = async (host: string, port: number): Promise<HttpServer> => {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }).listen(port, host);
  await once(server, "listening");
  return {
    origin: `http://${host}:${(server.address() as AddressInfo).port}`,
    setHandler: (handler) => server.on("request", handler),
    stop: async () => {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
};
