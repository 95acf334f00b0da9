import type { Auth } from "firebase-admin/auth";
import type { Firestore } from "firebase-admin/firestore";
import type { Messaging } from "firebase-admin/messaging";
import type { ServerSettings } from "./settings";

/** Log fields hold ids, counts and codes: never a token, message text, address or phone number. */
type LogFields = Record<string, string | number | boolean | null>;

export type Logger = {
  info: (message: string, fields?: LogFields) => void;
  warn: (message: string, fields?: LogFields) => void;
  error: (message: string, fields?: LogFields) => void;
};

/** Everything that server code takes from outside. It is the first parameter of each function. */
export type ServerContext = {
  firestore: Firestore;
  auth: Auth;
  messaging: Pick<Messaging, "send">;
  settings: ServerSettings;
  logger: Logger;
  /** Returns the current time in epoch milliseconds. */
  getTime: () => number;
};
