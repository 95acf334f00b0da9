import type { ConnectionService } from "@ringnote/domains/connections/connection";
import type { ServerContext } from "../../core/context";
import { syncCalendar } from "../calendar/syncCalendar";
import type { SyncRun } from "../connections/syncRun";
import { syncMail } from "../mail/syncMail";

/** Method syntax lets each service declare its own cursor type. */
type RegisteredSync = { sync(context: ServerContext, run: SyncRun<unknown>): Promise<void> };

export const SERVICE_SYNCS: Record<ConnectionService, RegisteredSync> = {
  calendar: { sync: syncCalendar },
  mail: { sync: syncMail },
};
