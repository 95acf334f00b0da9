import { useNavigation } from "@react-navigation/native";
import type { Connection } from "@ringnote/domains/connections/connection";
import { t } from "../../../i18n";
import { formatNumber, formatRoundedDuration } from "../../../i18n/formatters";
import type { Membership } from "../../../runtime/membership";
import type { BannerProps } from "../../components/Banner";
import { useActivity } from "../../hooks/useActivity";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useRuntime } from "../../hooks/useRuntime";
import { useMembership } from "../../hooks/useSession";

type CrmIssue =
  NonNullable<Membership["workspace"]["crmProblem"]> | "not_connected" | "user_unlinked";

const getCrmIssue = ({ workspace, member }: Membership): CrmIssue | null => {
  if (workspace.crmProblem) return workspace.crmProblem;
  if (!workspace.crmConnected) return "not_connected";
  return member.crmUserId === null ? "user_unlinked" : null;
};

const useOfflineBanner = (): BannerProps | null => {
  const isOffline = useIsOffline();
  const count = useActivity((state) => state.unsyncedCount);
  if (!isOffline) return null;
  return {
    tone: "neutral",
    icon: "cloud-off-outline",
    title: t("common.offline.title"),
    message:
      count > 0
        ? t("activity.banners.offlineQueued", { count })
        : t("activity.banners.offlineMessage"),
  };
};

const useCrmBanner = (): BannerProps | null => {
  const navigation = useNavigation();
  const membership = useMembership();
  const issue = getCrmIssue(membership);
  if (!issue) return null;
  const isAdmin = membership.member.role === "admin";
  return {
    tone: issue === "authorization_revoked" ? "error" : "warning",
    icon: "cloud-alert-outline",
    title: t(`activity.banners.crm.${issue}.title`),
    message: t(isAdmin ? "activity.banners.crmAdminMessage" : "activity.banners.crmMemberMessage"),
    action: isAdmin
      ? {
          label: t(`activity.banners.crm.${issue}.action`),
          onPress: () => navigation.navigate(issue === "user_unlinked" ? "Team" : "Salesforce"),
        }
      : undefined,
  };
};

const useCrmReadAccessBanner = (): BannerProps | null => {
  const navigation = useNavigation();
  const { workspace, member } = useMembership();
  if (!workspace.crmUnreadableName) return null;
  const isAdmin = member.role === "admin";
  return {
    tone: "warning",
    icon: "eye-off-outline",
    title: t("team.crm.unreadable.title"),
    message: t(`activity.banners.unreadable.${isAdmin ? "adminMessage" : "memberMessage"}`),
    action: isAdmin
      ? {
          label: t("activity.banners.unreadable.action"),
          onPress: () => navigation.navigate("Salesforce"),
        }
      : undefined,
  };
};

const usePermissionBanner = (name: "calls" | "sms"): BannerProps | null => {
  const { adapters } = useRuntime();
  const { captureRule } = useMembership();
  const status = useActivity((state) => state.permissions?.[name]);
  const isNeeded = name === "calls" ? captureRule.logCalls : captureRule.logTexts;
  if (!isNeeded || (status !== "denied" && status !== "blocked")) return null;
  return {
    tone: "warning",
    icon: name === "calls" ? "phone-alert-outline" : "message-alert-outline",
    title: t(`activity.banners.permissions.${name}.title`),
    message: t(`activity.banners.permissions.${name}.message`),
    action: {
      label: t("activity.banners.openSettings"),
      onPress: adapters.permissions.openSettings,
    },
  };
};

const useReconnectBanner = (connections: Connection[]): BannerProps | null => {
  const navigation = useNavigation();
  const connection = connections.find(({ status }) => status === "revoked");
  if (!connection) return null;
  return {
    tone: "warning",
    icon: connection.service === "mail" ? "email-alert-outline" : "calendar-alert-outline",
    title: t(`activity.banners.reconnectTitle.${connection.service}`),
    message: t("activity.banners.reconnectMessage", { account: connection.accountEmail }),
    action: {
      label: t("activity.banners.reconnect"),
      onPress: () => navigation.navigate("Connections"),
    },
  };
};

const useStalledBanner = (): BannerProps | null => {
  const { activity, adapters } = useRuntime();
  const isCaptureStalled = useActivity((state) => state.isCaptureStalled);
  if (!isCaptureStalled) return null;
  return {
    tone: "warning",
    icon: "battery-alert-variant-outline",
    title: t("activity.banners.stalledTitle"),
    message: t("activity.banners.stalledMessage"),
    action: {
      label: t("activity.banners.openSettings"),
      onPress: () =>
        Promise.all([adapters.permissions.openSettings(), activity.dismissStalledWarning()]),
    },
  };
};

const useSummaryBanner = (onAddSummary: (rowId: string) => void): BannerProps | null => {
  const now = useCurrentTime();
  const rows = useActivity((state) => state.rowsAwaitingSummary);
  // A call that logs by itself is more urgent than one that waits.
  const row = rows.findLast(({ isHeldForSummary }) => !isHeldForSummary) ?? rows[0];
  if (!row) return null;
  const count = rows.length;
  return {
    icon: "note-edit-outline",
    title: t("activity.banners.summaryTitle", { count }),
    message:
      row.isHeldForSummary || row.syncDeferredUntil === null
        ? t("activity.banners.summaryHeld", { count })
        : t("activity.banners.summaryDeferred", {
            count,
            duration: formatRoundedDuration(row.syncDeferredUntil - Math.max(now, row.updatedAt)),
          }),
    action: { label: t("activity.banners.addSummary"), onPress: () => onAddSummary(row.id) },
  };
};

const getImportBanner = (connections: Connection[]): BannerProps | null => {
  const connection = connections.find(
    ({ importedCount, isDelayed }) => importedCount !== null && !isDelayed,
  );
  if (!connection) return null;
  return {
    icon: "cloud-download-outline",
    title: t(`activity.banners.importTitle.${connection.service}`),
    message: t("activity.banners.importMessage", {
      amount: formatNumber(connection.importedCount ?? 0),
    }),
  };
};

/** Returns the most urgent banner that applies. */
export const useActivityBanner = (
  connections: Connection[],
  onAddSummary: (rowId: string) => void,
): BannerProps | null => {
  const bannersByUrgency = [
    useOfflineBanner(),
    useCrmBanner(),
    usePermissionBanner("calls"),
    useReconnectBanner(connections),
    useStalledBanner(),
    useCrmReadAccessBanner(),
    useSummaryBanner(onAddSummary),
    getImportBanner(connections),
    usePermissionBanner("sms"),
  ];
  return bannersByUrgency.find((banner) => banner !== null) ?? null;
};
