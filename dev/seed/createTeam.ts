import { DEFAULT_WORKSPACE_FORM } from "@ringnote/domains/accounts/forms";
import type { Member, Role } from "@ringnote/domains/accounts/member";
import type { Workspace } from "@ringnote/domains/accounts/workspace";
import type { CaptureRule } from "@ringnote/domains/capture/captureRule";
import {
  getCaptureRuleReference,
  getMemberCollection,
  getWorkspaceCollection,
} from "@ringnote/functions/core/documents";
import { createWorkspace } from "@ringnote/functions/features/workspaces/createWorkspace";
import { buildMember, type Applicant } from "@ringnote/functions/features/workspaces/newMember";
import type { DevServer } from "../stack/devServer";

export const TEST_PASSWORD = "ringnote-demo";
const DEFAULT_TIMEZONE = "America/Los_Angeles";

export type Team = {
  workspaceId: string;
  /** The domain of the members' email addresses. */
  domain: string;
  inviteCode: string;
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

type ApplicantOptions = { email: string; displayName: string; timezone?: string };

type MemberOptions = Pick<Member, "workspaceId" | "displayName" | "email" | "role"> &
  Partial<Member>;

// Off, so that a push is delivered at whatever hour the code runs.
const MEMBER_OVERRIDES = { quietHoursEnabled: false };

/** Creates a verified account with `TEST_PASSWORD` that belongs to no workspace. */
export const createApplicant = async (
  { context }: DevServer,
  { email, displayName, timezone = DEFAULT_TIMEZONE }: ApplicantOptions,
): Promise<Applicant> => {
  const user = await context.auth.createUser({
    email,
    displayName,
    emailVerified: true,
    password: TEST_PASSWORD,
  });
  return { id: user.uid, email, displayName, timezone, region: "US" };
};

/** Creates a verified account with `TEST_PASSWORD` and its Member document. */
export const createMember = async (server: DevServer, fields: MemberOptions): Promise<Member> => {
  const { context } = server;
  const applicant = await createApplicant(server, fields);
  const member = buildMember({ ...applicant, ...MEMBER_OVERRIDES, ...fields }, context.getTime());
  await getMemberCollection(context).doc(member.id).set(member);
  return member;
};

/** Creates the Fernhill workspace with five members and no connection. */
export const createTeam = async (server: DevServer, options: TeamOptions = {}): Promise<Team> => {
  const { context } = server;
  const { domain = "fernhill.example", timezone = DEFAULT_TIMEZONE } = options;
  const describePerson = (displayName: string): ApplicantOptions => ({
    displayName,
    email: `${displayName.split(" ")[0]?.toLowerCase()}@${domain}`,
    timezone,
  });

  const founder = await createApplicant(server, describePerson("Dana Whitfield"));
  const created = await createWorkspace(context, founder, {
    ...DEFAULT_WORKSPACE_FORM,
    name: "Fernhill",
  });
  const workspaceId = created.workspace.id;
  const admin = { ...created.admin, ...MEMBER_OVERRIDES };

  const addMember = (displayName: string, role: Role): Promise<Member> =>
    createMember(server, { ...describePerson(displayName), workspaceId, role });

  const [manager, rep, secondRep, thirdRep] = await Promise.all([
    addMember("Marcus Bell", "manager"),
    addMember("Sam Rivera", "rep"),
    addMember("Ingrid Sollis", "rep"),
    addMember("Kofi Mensah", "rep"),
    getMemberCollection(context).doc(admin.id).set(admin),
    getWorkspaceCollection(context)
      .doc(workspaceId)
      .set({ ...options.workspace }, { merge: true }),
    getCaptureRuleReference(context, workspaceId).set({ ...options.captureRule }, { merge: true }),
  ]);
  const members = [admin, manager, rep, secondRep, thirdRep];
  const { inviteCode } = created;
  return { workspaceId, domain, inviteCode, admin, manager, rep, secondRep, thirdRep, members };
};
