import type { Member, Role } from "@ringnote/domains/accounts/member";
import type { Workspace } from "@ringnote/domains/accounts/workspace";
import { DEFAULT_CAPTURE_RULE, type CaptureRule } from "@ringnote/domains/capture/captureRule";
import {
  getCaptureRuleReference,
  getMemberCollection,
  getWorkspaceCollection,
} from "@ringnote/functions/core/documents";
import type { DevServer } from "../stack/devServer";

export const TEST_PASSWORD = "ringnote-demo";

export type Team = {
  workspaceId: string;
  /** The domain of the members' email addresses. */
  domain: string;
  admin: Member;
  manager: Member;
  rep: Member;
  secondRep: Member;
  thirdRep: Member;
  members: Member[];
};

export type TeamOptions = {
  domain?: string;
  timezone?: string;
  workspace?: Partial<Workspace>;
  captureRule?: Partial<CaptureRule>;
};

type MemberOptions = Pick<Member, "workspaceId" | "displayName" | "email" | "role"> &
  Partial<Member>;

/** Creates a verified account with `TEST_PASSWORD` and its Member document. */
export const createMember = async (
  { context }: DevServer,
  fields: MemberOptions,
): Promise<Member> => {
  const { email, displayName } = fields;
  const user = await context.auth.createUser({
    email,
    displayName,
    emailVerified: true,
    password: TEST_PASSWORD,
  });
  const member: Member = {
    id: user.uid,
    crmUserId: null,
    chatUserId: null,
    joinedAt: context.getTime(),
    captureAfter: 0,
    timezone: "America/Los_Angeles",
    region: "US",
    mutedNotifications: [],
    // Off, so that a push is delivered at whatever hour the code runs.
    quietHoursEnabled: false,
    ...fields,
  };
  await getMemberCollection(context).doc(member.id).set(member);
  return member;
};

/** Creates the Fernhill workspace with five members and no connection. */
export const createTeam = async (server: DevServer, options: TeamOptions = {}): Promise<Team> => {
  const { context } = server;
  const { domain = "fernhill.example", timezone = "America/Los_Angeles" } = options;
  const reference = getWorkspaceCollection(context).doc();
  const workspaceId = reference.id;

  const addMember = (displayName: string, role: Role): Promise<Member> => {
    const email = `${displayName.split(" ")[0]?.toLowerCase()}@${domain}`;
    return createMember(server, { workspaceId, displayName, email, role, timezone });
  };

  const [admin, manager, rep, secondRep, thirdRep] = await Promise.all([
    addMember("Dana Whitfield", "admin"),
    addMember("Marcus Bell", "manager"),
    addMember("Sam Rivera", "rep"),
    addMember("Ingrid Sollis", "rep"),
    addMember("Kofi Mensah", "rep"),
    reference.set({
      id: workspaceId,
      name: "Fernhill",
      region: "US",
      crmInstanceUrl: null,
      crmConnected: false,
      crmProblem: null,
      crmIndexChangedAt: null,
      chatConnected: false,
      reviewBeforeCreate: true,
      importHistory: true,
      createdAt: context.getTime(),
      ...options.workspace,
    }),
    getCaptureRuleReference(context, workspaceId).set({
      ...DEFAULT_CAPTURE_RULE,
      internalDomains: [domain],
      ...options.captureRule,
    }),
  ]);
  const members = [admin, manager, rep, secondRep, thirdRep];
  return { workspaceId, domain, admin, manager, rep, secondRep, thirdRep, members };
};
