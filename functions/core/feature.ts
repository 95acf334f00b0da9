import type { Member } from "@ringnote/domains/accounts/member";
import type { MemberCollection, WorkspaceCollection } from "@ringnote/domains/shared/paths";
import type { Response } from "express";
import type { Request } from "firebase-functions/https";
import type { ServerContext } from "./context";
import type { OperationHandler } from "./operations";

/** Delivered at least once and in any order. `before` is null on create, `after` on delete. */
export type DocumentChange<Document> = {
  workspaceId: string;
  documentId: string;
  before: Document | null;
  after: Document | null;
};

export type DocumentTrigger<Document> = {
  /** Triggers with one `functionName` deploy as one function and must share `collection`. */
  functionName: string;
  collection: WorkspaceCollection;
  handle(context: ServerContext, change: DocumentChange<Document>): Promise<void>;
};

/** Like `DocumentTrigger`, for a collection under `members/{memberId}`. It is a function of its own. */
export type MemberDocumentTrigger<Document> = {
  functionName: string;
  collection: MemberCollection;
  handle(
    context: ServerContext,
    change: Omit<DocumentChange<Document>, "workspaceId"> & { memberId: string },
  ): Promise<void>;
};

/** Runs every minute. A job with a longer interval stores its own due time. */
export type ScheduledJob = {
  name: string;
  run: (context: ServerContext) => Promise<void>;
  /** Runs on a separate schedule, which no import or backlog delays. It must end within seconds. */
  isTimeCritical?: boolean;
};

export type HttpEndpoint = {
  functionName: string;
  minInstances?: number;
  handle: (context: ServerContext, request: Request, response: Response) => Promise<void>;
};

/** What one directory of `features/` contributes to the deployment. */
export type Feature = {
  operations?: OperationHandler[];
  triggers?: DocumentTrigger<unknown>[];
  memberTriggers?: MemberDocumentTrigger<unknown>[];
  jobs?: ScheduledJob[];
  endpoints?: HttpEndpoint[];
};

/** Deletes one feature's data about `member`. A repeated call resumes an interrupted one. */
export type MemberDataDeleter = (context: ServerContext, member: Member) => Promise<void>;
