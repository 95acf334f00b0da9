import type { Member } from "@ringnote/domains/accounts/member";
import type { Workspace } from "@ringnote/domains/accounts/workspace";
import type { CaptureRule } from "@ringnote/domains/capture/captureRule";
import type { Exclusion } from "@ringnote/domains/capture/exclusion";
import type { Connection } from "@ringnote/domains/connections/connection";
import type { ServerContext } from "../../core/context";
import type { CredentialCaller } from "../credentials/callWithCredential";

export type CaptureSettings = {
  member: Member;
  workspace: Workspace;
  captureRule: CaptureRule;
  exclusions: Exclusion[];
};

export type SyncProgress<Cursor> = {
  cursor: Cursor;
  /** The number of items imported so far, or null when no import is running. */
  importedCount: number | null;
};

/** One poll of one connection, under its lease. */
export type SyncRun<Cursor> = {
  workspaceId: string;
  connection: Connection;
  /** The last saved cursor: any JSON value under 900 kB. Null on the first poll. */
  cursor: Cursor | null;
  callProvider: CredentialCaller;
  /** Costs 4 or more reads on the first call. A poll that finds no change must not call it. */
  readCaptureSettings: () => Promise<CaptureSettings>;
  /** Persists what changed. The next poll resumes from here, also after an error. */
  saveProgress(progress: SyncProgress<Cursor>): Promise<void>;
  /** The time left on the lease. */
  getRemainingMs: () => number;
};

/** Polls one service. The errors of `providers/errors.ts` cause a backoff or a revocation. */
export type ServiceSync<Cursor> = (context: ServerContext, run: SyncRun<Cursor>) => Promise<void>;
