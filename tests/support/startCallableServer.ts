import { LOOPBACK_HOST } from "@ringnote/dev/network";
import { listen } from "@ringnote/dev/stack/listen";
import { OperationError } from "@ringnote/domains/shared/operation";
import express from "express";
import { mixed } from "yup";
import type { TestCaller } from "./callInProcess";
import type { TestServer } from "./createTestServer";

/** Serves the operations of `server` in the callable wire format, as `getCaller()`. */
export const startCallableServer = async (server: TestServer, getCaller: () => TestCaller) => {
  const requests: { operation: string; input: unknown }[] = [];
  const app = express().use(express.json());

  app.post("/:projectId/:region/:functionName", async (request, response) => {
    const { operation: name, input } = request.body.data;
    requests.push({ operation: name, input });
    try {
      const operation = { name, access: "member" as const, inputSchema: mixed() };
      response.json({ result: await server.call(operation, getCaller(), input) });
    } catch (error) {
      const details = error instanceof OperationError ? { ...error } : { reason: "unexpected" };
      response.status(400).json({ error: { status: "FAILED_PRECONDITION", details } });
    }
  });

  const httpServer = await listen(LOOPBACK_HOST, 0);
  httpServer.setHandler(app);
  return { url: new URL(httpServer.origin), requests, stop: httpServer.stop };
};
