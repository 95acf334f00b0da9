import type { Member } from "@ringnote/domains/accounts/member";
import type { AuthorizationResult } from "@ringnote/domains/connections/operations";
import {
  completeAuthorization,
  startAuthorization,
} from "@ringnote/functions/features/authorization/authorization";
import type { FakeSalesforceOrg } from "../fakes/salesforce/createOrgControls";
import type { NewOrgOptions } from "../fakes/salesforce/createOrgState";
import type { DevServer } from "../stack/devServer";
import type { Team } from "./createTeam";
import { seedCustomers, type SeededCustomers } from "./customers";

type MemberKey = "admin" | "manager" | "rep" | "secondRep" | "thirdRep";

export type Crm = SeededCustomers & { org: FakeSalesforceOrg; userIds: Record<MemberKey, string> };

/** Creates an org with the demo's customers and one user for each member of `team`. */
export const createTeamOrg = (
  { context, fakes }: DevServer,
  team: Team,
  options: NewOrgOptions = {},
): Crm => {
  const toUser = ({ displayName, email }: Member): { name: string; email: string } => ({
    name: displayName,
    email,
  });
  const org = fakes.salesforce.createOrg({ admin: toUser(team.admin), ...options });
  const userIds = {
    admin: org.adminUserId,
    manager: org.addUser(toUser(team.manager)),
    rep: org.addUser(toUser(team.rep)),
    secondRep: org.addUser(toUser(team.secondRep)),
    thirdRep: org.addUser(toUser(team.thirdRep)),
  };
  return { org, userIds, ...seedCustomers(org, userIds, context.getTime()) };
};

/** Runs the real consent flow, as Connect and Reconnect do. */
export const authorizeSalesforce = async (
  { context }: DevServer,
  admin: Member,
  org: FakeSalesforceOrg,
): Promise<AuthorizationResult> => {
  const { authorizationUrl } = await startAuthorization(context, admin, { provider: "salesforce" });
  const callbackUrl = org.approveAuthorization(authorizationUrl);
  return completeAuthorization(context, admin, { callbackUrl });
};

/** Connects `team` to a new org, and sets `crmUserId` on its member objects as the server did. */
export const connectSalesforce = async (
  server: DevServer,
  team: Team,
  options: NewOrgOptions = {},
): Promise<Crm> => {
  const crm = createTeamOrg(server, team, options);
  await authorizeSalesforce(server, team.admin, crm.org);
  for (const [key, userId] of Object.entries(crm.userIds))
    team[key as MemberKey].crmUserId = userId;
  return crm;
};
