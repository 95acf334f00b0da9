import type { PermissionName, PermissionStatus } from "../../../adapters/deviceAdapters";
import { showErrorSnackbar } from "../../components/Snackbar";
import { useActivity } from "../../hooks/useActivity";
import { useRuntime } from "../../hooks/useRuntime";
import { useMembership } from "../../hooks/useSession";

type Permissions = {
  /** The permissions that this phone has and that the workspace's capture rule needs. */
  permissions: { name: PermissionName; status: PermissionStatus }[];
  /** Requests the permission, or opens the system settings when it is blocked. */
  allowPermission: (name: PermissionName) => Promise<unknown>;
};

const PERMISSION_NAMES: PermissionName[] = ["calls", "sms", "notifications"];

export const usePermissions = (): Permissions => {
  const { activity, adapters } = useRuntime();
  const { captureRule } = useMembership();
  const statuses = useActivity((state) => state.permissions);
  const isNeeded = { calls: captureRule.logCalls, sms: captureRule.logTexts, notifications: true };

  return {
    permissions: PERMISSION_NAMES.map((name) => ({ name, status: statuses?.[name] ?? "unavailable" })).filter(
      ({ name, status }) => isNeeded[name] && status !== "unavailable",
    ),
    allowPermission: (name) =>
      (statuses?.[name] === "blocked" ? adapters.permissions.openSettings() : activity.requestPermission(name)).catch(showErrorSnackbar),
  };
};
