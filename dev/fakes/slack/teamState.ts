import { randomBytes } from "node:crypto";
import type { KnownBlock, ModalView } from "@slack/types";

export type FakeSlackUser = {
  id: string;
  name: string;
  email: string;
  isEmailConfirmed: boolean;
  isDeactivated: boolean;
};

export type FakeSlackMessage = {
  id: string;
  userId: string;
  /** `ephemeral` and `direct` reach only `userId`; `channel` reaches everyone. */
  visibility: "ephemeral" | "direct" | "channel";
  text: string;
  blocks: KnownBlock[];
};

/** `values` and `errors` are by block id. */
export type OpenView = {
  id: string;
  view: ModalView;
  values: Record<string, string>;
  errors: Record<string, string>;
};

export type TeamState = {
  id: string;
  name: string;
  /** The app's request URL for commands, interactions and events. */
  requestUrl: string;
  users: FakeSlackUser[];
  /** Null while the app is not installed. A second installation gets the same token. */
  installation: { botToken: string; scopes: string[] } | null;
  messages: FakeSlackMessage[];
  /** By user id. A user has at most one. */
  openViews: Map<string, OpenView>;
  triggers: Map<string, { userId: string; expiresAt: number }>;
  responseUrls: Map<
    string,
    { userId: string; messageId: string | null; expiresAt: number; useCount: number }
  >;
  /** Each fails the next call of `method` with the HTTP `status`. */
  faults: { method: string; status: number }[];
  /** The Web API methods called so far. */
  calledMethods: string[];
};

export type SlackState = { origin: string; getTime: () => number; teams: TeamState[] };

/** Becomes `{ ok: false, error: code }`. `message` is the detail that Slack adds. */
export class SlackApiError extends Error {
  readonly code: string;

  constructor(code: string, message = code) {
    super(message);
    this.code = code;
  }
}

export const createSlackId = (prefix: string): string =>
  `${prefix}${randomBytes(5).toString("hex").toUpperCase()}`;
