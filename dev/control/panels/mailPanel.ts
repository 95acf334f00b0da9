import { ACCOUNT_PROVIDERS } from "@ringnote/domains/connections/connection";
import { getConnectionCollection, readDocuments } from "@ringnote/functions/core/documents";
import { CUSTOMERS } from "../../seed/customerData";
import { defineAction, type ControlPanelFactory } from "../panel";

const FAULT_REQUEST_COUNT = 2;

export const createMailPanel: ControlPanelFactory = async ({
  context,
  fakes,
  team,
  runSchedule,
}) => {
  const connections = await readDocuments(getConnectionCollection(context, team.workspaceId));
  const addresses = [team.rep.email, ...connections.map(({ accountEmail }) => accountEmail)];
  const account = { label: "Account", options: [...new Set(addresses)] };
  // An action applies to both providers, since a member can switch between them.
  const providers = ACCOUNT_PROVIDERS.map((provider) => fakes[provider]);

  return {
    title: "Mail",
    actions: [
      defineAction({
        label: "Deliver an email",
        fields: {
          account,
          from: { label: "From", defaultValue: CUSTOMERS.priya.email },
          subject: { label: "Subject", defaultValue: "Re: Contract" },
          text: { label: "Text", defaultValue: "We're ready to move forward and sign." },
        },
        run: ({ account, ...email }) => {
          providers.forEach(({ mail }) => mail.deliver(account, email));
          return runSchedule();
        },
      }),
      defineAction({
        label: "Send an email",
        fields: {
          account,
          to: { label: "To", defaultValue: CUSTOMERS.priya.email },
          subject: { label: "Subject", defaultValue: "Pricing" },
          text: { label: "Text", defaultValue: "Here is how we compare with Brightpath." },
        },
        run: ({ account, to, ...email }) => {
          providers.forEach(({ mail }) =>
            mail.deliver(account, { ...email, from: account, to: [to] }),
          );
          return runSchedule();
        },
      }),
      defineAction({
        label: "Throttle the next requests",
        fields: { account },
        run: ({ account }) =>
          providers.forEach(({ identity }) =>
            identity.injectFault(account, { failure: "throttled", count: FAULT_REQUEST_COUNT }),
          ),
      }),
      defineAction({
        label: "Revoke mail and calendar access",
        fields: { account },
        run: ({ account }) => {
          providers.forEach(({ identity }) => identity.revokeGrants(account));
          return runSchedule();
        },
      }),
    ],
    tables: [
      {
        title: "Connections",
        rows: connections.map(({ accountEmail, provider, service, status, lastSyncedAt }) => ({
          accountEmail,
          provider,
          service,
          status,
          lastSyncedAt: lastSyncedAt && new Date(lastSyncedAt).toLocaleTimeString(),
        })),
      },
    ],
  };
};
