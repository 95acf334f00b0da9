import { randomUUID } from "node:crypto";
import { createDevContext } from "@ringnote/dev/createDevContext";
import { startFakes } from "@ringnote/dev/fakes/startFakes";
import { LOOPBACK_HOST } from "@ringnote/dev/network";
import { createTriggerRunner } from "@ringnote/dev/stack/createTriggerRunner";
import { listen } from "@ringnote/dev/stack/listen";
import type { Logger } from "@ringnote/functions/core/context";
import { FEATURES } from "@ringnote/functions/features/features";
import { deleteApp, getApp } from "firebase-admin/app";
import express from "express";
import type { Request } from "firebase-functions/https";
import { createInProcessCaller } from "./callInProcess";

export type LogEntry = { level: keyof Logger; message: string; fields: object | undefined };

const JOBS = FEATURES.flatMap((feature) => feature.jobs ?? []);
const ENDPOINTS = FEATURES.flatMap((feature) => feature.endpoints ?? []);

/** Cloud Functions parses the body and keeps its bytes in `rawBody`. */
const BODY_PARSER_OPTIONS = {
  verify: (request: object, _response: unknown, rawBody: Buffer) =>
    void Object.assign(request, { rawBody }),
};

/** Runs every feature in this process, on a new emulator project with its own fakes and clock. */
export const createTestServer = async ({ latencyMs = 0 } = {}) => {
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  let clockOffsetMs = 0;
  const getTime = () => Date.now() + clockOffsetMs;
  const logs: LogEntry[] = [];
  const createLogMethod = (level: keyof Logger) => (message: string, fields?: object) =>
    void logs.push({ level, message, fields });

  const fakeServers = await startFakes({ address: null, getTime, latencyMs });
  const endpointServer = await listen(LOOPBACK_HOST, 0);
  const context = createDevContext({
    projectId,
    appName: projectId,
    getOrigin: fakeServers.getOrigin,
    functionsBaseUrl: endpointServer.origin,
    logger: {
      info: createLogMethod("info"),
      warn: createLogMethod("warn"),
      error: createLogMethod("error"),
    },
    getTime,
  });

  const app = express().use(
    express.json(BODY_PARSER_OPTIONS),
    express.urlencoded(BODY_PARSER_OPTIONS),
  );
  for (const { functionName, handle } of ENDPOINTS) {
    app.use(`/${functionName}`, (request, response) =>
      handle(context, request as Request, response),
    );
  }
  endpointServer.setHandler(app);

  const triggerRunner = createTriggerRunner(context);

  return {
    projectId,
    context,
    fakes: fakeServers.fakes,
    logs,
    call: createInProcessCaller(context),
    ...triggerRunner,
    /** The clock keeps running from the new value. */
    setTime: (instant: number) => void (clockOffsetMs = instant - Date.now()),
    advanceTime: (durationMs: number) => void (clockOffsetMs += durationMs),
    /** Runs the named jobs, or all, as the schedule does each minute, and then their triggers. */
    runJobs: async (...names: string[]) => {
      const jobs = JOBS.filter(({ name }) => names.length === 0 || names.includes(name));
      if (jobs.length < names.length) throw new Error(`Unknown job among "${names.join(", ")}"`);
      await Promise.all(jobs.map(({ run }) => run(context)));
      await triggerRunner.runTriggers();
    },
    stop: async () => {
      await Promise.all([fakeServers.stop(), endpointServer.stop(), context.firestore.terminate()]);
      await deleteApp(getApp(projectId));
      await fetch(
        `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}/databases/(default)/documents`,
        { method: "DELETE" },
      );
    },
  };
};

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;
