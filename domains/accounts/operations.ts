import { object, string } from "yup";
import { captureRuleSchema, type CaptureRule } from "../capture/captureRule";
import { idSchema } from "../shared/fields";
import type { NoInput, Operation } from "../shared/operation";
import {
  joinWorkspaceFormSchema,
  newWorkspaceFormSchema,
  profileSchema,
  workspaceSettingsSchema,
  type JoinWorkspaceForm,
  type NewWorkspaceForm,
  type Profile,
  type WorkspaceSettings,
} from "./forms";
import { ROLES, type Role } from "./member";

type Membership = { workspaceId: string };
type Invite = { code: string };

export const createWorkspaceOperation: Operation<
  NewWorkspaceForm & Profile,
  Membership,
  "signedIn"
> = {
  name: "createWorkspace",
  access: "signedIn",
  inputSchema: newWorkspaceFormSchema.concat(profileSchema),
};

export const joinWorkspaceOperation: Operation<
  JoinWorkspaceForm & Profile,
  Membership,
  "signedIn"
> = {
  name: "joinWorkspace",
  access: "signedIn",
  inputSchema: joinWorkspaceFormSchema.concat(profileSchema),
};

export const getInviteCodeOperation: Operation<NoInput, Invite, "admin"> = {
  name: "getInviteCode",
  access: "admin",
  inputSchema: object({}),
};

export const regenerateInviteCodeOperation: Operation<NoInput, Invite, "admin"> = {
  name: "regenerateInviteCode",
  access: "admin",
  inputSchema: object({}),
};

export const setMemberRoleOperation: Operation<{ memberId: string; role: Role }, null, "admin"> = {
  name: "setMemberRole",
  access: "admin",
  inputSchema: object({ memberId: idSchema, role: string().oneOf(ROLES).required() }),
};

export const removeMemberOperation: Operation<{ memberId: string }, null, "admin"> = {
  name: "removeMember",
  access: "admin",
  inputSchema: object({ memberId: idSchema }),
};

export const updateCaptureRuleOperation: Operation<CaptureRule, null, "admin"> = {
  name: "updateCaptureRule",
  access: "admin",
  inputSchema: captureRuleSchema,
};

/** Changes only the settings that the input has. */
export const updateWorkspaceOperation: Operation<Partial<WorkspaceSettings>, null, "admin"> = {
  name: "updateWorkspace",
  access: "admin",
  inputSchema: workspaceSettingsSchema.partial(),
};

export const deleteMyDataOperation: Operation<NoInput, null> = {
  name: "deleteMyData",
  access: "member",
  inputSchema: object({}),
};

export const deleteAccountOperation: Operation<NoInput, null, "signedIn"> = {
  name: "deleteAccount",
  access: "signedIn",
  inputSchema: object({}),
};
