import type { Request, Response } from "express";
import type { ApiResponse } from "./sobjectApi";

type FaultEffect =
  /** Without `errorCode` the body is HTML, as during maintenance. */
  | { type: "status"; status: number; errorCode?: string }
  /** No response is sent. The connection stays open until the client gives up. */
  | { type: "timeout" }
  | { type: "dropConnection" }
  /** Awaits `run` while the request is in flight, then responds as usual. */
  | { type: "intercept"; run: () => Promise<void> };

export type SalesforceFault = FaultEffect & {
  /** When true, the request takes effect before the fault does. Default: false. */
  afterCommit?: boolean;
  /** How many requests meet the fault. Default: 1. */
  count?: number;
  method?: "GET" | "POST" | "PATCH" | "DELETE";
  /** Tested against the decoded URL and the body. Default: every data API request. */
  requestPattern?: RegExp;
  /** Default: the data API. */
  endpoint?: "data" | "token";
  /** Called for each request that meets the fault. */
  onFire?: () => void;
};

const takeFault = (
  faults: SalesforceFault[],
  endpoint: "data" | "token",
  request: Request,
): SalesforceFault | undefined => {
  const getText = (): string =>
    `${decodeURIComponent(request.originalUrl)} ${JSON.stringify(request.body)}`;
  const fault = faults.find(
    (candidate) =>
      (candidate.count ?? 1) > 0 &&
      (candidate.endpoint ?? "data") === endpoint &&
      (candidate.method ?? request.method) === request.method &&
      (candidate.requestPattern?.test(getText()) ?? true),
  );
  if (fault) fault.count = (fault.count ?? 1) - 1;
  return fault;
};

const sendResponse = (response: Response, { status, body }: ApiResponse): void => {
  if (status === 204) response.status(status).end();
  else response.status(status).json(body);
};

/** Sends the result of `handle`, unless one of `faults` applies to `request`. */
export const respondWithFaults = async (
  faults: SalesforceFault[],
  endpoint: "data" | "token",
  { request, response }: { request: Request; response: Response },
  handle: () => ApiResponse,
): Promise<void> => {
  const fault = takeFault(faults, endpoint, request);
  if (!fault) return sendResponse(response, handle());

  fault.onFire?.();
  const committedResult = fault.afterCommit ? handle() : null;
  if (fault.type === "intercept") {
    await fault.run();
    sendResponse(response, committedResult ?? handle());
  } else if (fault.type === "dropConnection") {
    request.socket.destroy();
  } else if (fault.type === "status" && fault.errorCode) {
    const { status, errorCode } = fault;
    response.status(status).json([{ message: `Injected fault ${errorCode}`, errorCode }]);
  } else if (fault.type === "status") {
    response.status(fault.status).send("<html><body>We are down for maintenance.</body></html>");
  }
};
