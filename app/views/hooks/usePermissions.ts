import type { PermissionName, PermissionStatus } from "../../adapters/deviceAdapters";
import { showErrorSnackbar } from "../components/Snackbar";
import { useActivity } from "./useActivity";
import { useRuntime } from "./useRuntime";
import { useMembership } from "./useSession";

type Permission = {
  name: PermissionName;
  status: PermissionStatus;
  /** False while the workspace does not log the kind that the permission reads. */
  isNeeded: boolean;
};

type Permissions = {
  /** The permissions that this platform and build have. */
  permissions: Permission[];
  /** Requests the permission, or opens the system settings when it is blocked. */
  allowPermission: (name: PermissionName) => Promise<unknown>;
};

export const usePermissions = (): Permissions => {
  const { activity, adapters } = useRuntime();
  const { logCalls, logTexts } = useMembership().captureRule;
  const statuses = useActivity((state) => state.permissions);
  const permissions: Permission[] = statuses
    ? [
        { name: "calls", status: statuses.calls, isNeeded: logCalls },
        { name: "sms", status: statuses.sms, isNeeded: logTexts },
        { name: "notifications", status: statuses.notifications, isNeeded: true },
      ]
    : [];

  const allowPermission = (name: PermissionName): Promise<unknown> => {
    const isBlocked = statuses?.[name] === "blocked";
    const request = isBlocked
      ? adapters.permissions.openSettings()
      : activity.requestPermission(name);
    return request.catch(showErrorSnackbar);
  };

  return {
    permissions: permissions.filter(({ status }) => status !== "unavailable"),
    allowPermission,
  };
};
