import { formatInviteCode } from "@ringnote/domains/accounts/inviteCode";
import { readDocuments } from "@ringnote/functions/core/documents";
import { getInviteCodeQuery } from "@ringnote/functions/features/workspaces/inviteCodes";
import { getSlackRequestUrl } from "../../seed/connectSlack";
import { seedCustomers } from "../../seed/customers";
import { listAuthEmails } from "../../stack/authEmails";
import { defineAction, type ControlContext, type ControlPanelFactory } from "../panel";

/** The emulator has no reset page: its link takes the new password as a parameter. */
const openLatestLink = async (
  control: ControlContext,
  email: string,
  newPassword: string,
): Promise<void> => {
  const emails = await listAuthEmails(control);
  const latestEmail = emails.findLast((candidate) => candidate.email === email);
  if (!latestEmail) throw new Error(`No unused link was sent to "${email}"`);
  const url = new URL(latestEmail.oobLink);
  url.searchParams.set("newPassword", newPassword);
  await fetch(url);
};

/** Gives a new workspace something to connect to. `admin` owns every record of the org. */
const createCompanyServices = (
  { context, fakes }: ControlContext,
  admin: { name: string; email: string },
): void => {
  const org = fakes.salesforce.createOrg({ admin });
  const ownerId = org.adminUserId;
  seedCustomers(org, { rep: ownerId, secondRep: ownerId, thirdRep: ownerId }, context.getTime());
  const requestUrl = getSlackRequestUrl(context);
  fakes.slack.createTeam({ name: `${admin.name}’s team`, requestUrl }).addUser(admin);
};

export const createAccountsPanel: ControlPanelFactory = async (control) => {
  const emails = await listAuthEmails(control);
  const [invite] = await readDocuments(
    getInviteCodeQuery(control.context, control.team.workspaceId),
  );
  return {
    title: invite ? `Accounts (invite code ${formatInviteCode(invite.code)})` : "Accounts",
    actions: [
      defineAction({
        label: "Open the latest emailed link",
        fields: {
          email: { label: "Sent to", defaultValue: emails.at(-1)?.email },
          newPassword: { label: "New password, for a reset", defaultValue: "another-password" },
        },
        run: ({ email, newPassword }) => openLatestLink(control, email, newPassword),
      }),
      defineAction({
        label: "Create a Salesforce org and a Slack team",
        fields: {
          name: { label: "For a new admin named", defaultValue: "Alex Moreau" },
          email: { label: "Email", defaultValue: "alex@oakline.example" },
        },
        run: (admin) => createCompanyServices(control, admin),
      }),
    ],
    tables: [
      {
        title: "Verification and reset emails",
        rows: emails.map(({ email, requestType }) => ({ To: email, Type: requestType })),
      },
    ],
  };
};
