import type { AccountProvider } from "@ringnote/domains/connections/connection";
import type { ServerContext } from "../../core/context";
import { createGmailMailbox } from "../../providers/google/createGmailMailbox";
import type { Mailbox } from "../../providers/mailbox";
import { createGraphMailbox } from "../../providers/microsoft/createGraphMailbox";
import type { TokenCaller } from "../../providers/tokenCaller";

const MAILBOX_FACTORIES = { google: createGmailMailbox, microsoft: createGraphMailbox };

export const openMailbox = (
  context: ServerContext,
  provider: AccountProvider,
  callWithToken: TokenCaller,
): Mailbox => MAILBOX_FACTORIES[provider](context, callWithToken);
