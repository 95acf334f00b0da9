import type { ConnectionService } from "@ringnote/domains/connections/connection";
import type { ServerContext } from "../../core/context";
import { syncMail } from "../mail/syncMail";
import type { SyncRun } from "./syncRun";

/** Method syntax lets each service declare its own cursor type. */
type RegisteredSync = { sync(context: ServerContext, run: SyncRun<unknown>): Promise<void> };

export const SERVICE_SYNCS: Partial<Record<ConnectionService, RegisteredSync>> = {
  mail: { sync: syncMail },
};
