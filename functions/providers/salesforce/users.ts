import type { SalesforceClient } from "./client";
import { formatSoqlList } from "./soql";

export type SalesforceUser = { id: string; name: string; email: string };

type UserRow = { Id: string; Name: string; Email: string };

/** Portal, guest and automated users have other types and cannot own a rep's activities. */
const USER_QUERY =
  "SELECT Id, Name, Email FROM User WHERE IsActive = true AND UserType = 'Standard'";

const queryUsers = async (client: SalesforceClient, clause: string): Promise<SalesforceUser[]> =>
  (await client.query<UserRow>(`${USER_QUERY} ${clause}`)).map((row) => ({
    id: row.Id,
    name: row.Name,
    email: row.Email.toLowerCase(),
  }));

export const listUsers = (client: SalesforceClient): Promise<SalesforceUser[]> =>
  queryUsers(client, "ORDER BY Name");

export const findUsersByEmail = (
  client: SalesforceClient,
  emails: string[],
): Promise<SalesforceUser[]> => queryUsers(client, `AND Email IN ${formatSoqlList(emails)}`);

export const readIdentity = async (
  client: SalesforceClient,
  identityUrl: string,
): Promise<{ orgId: string; username: string }> => {
  const identity = await client.request<{ organization_id: string; username: string }>(
    "GET",
    identityUrl,
  );
  return { orgId: identity.organization_id, username: identity.username };
};
