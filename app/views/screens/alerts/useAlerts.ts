import { canViewTeam } from "@ringnote/domains/accounts/member";
import { VIEW_STATES, type Alert, type AlertView } from "@ringnote/domains/alerts/alert";
import { getAlertStatus, type AlertStatus } from "@ringnote/domains/alerts/alertStatus";
import { DAY_MS } from "@ringnote/domains/shared/durations";
import { getMemberCollectionPath, getWorkspaceCollectionPath } from "@ringnote/domains/shared/paths";
import { uniqBy } from "es-toolkit/array";
import { collection, limit, orderBy, query, where, type Query } from "firebase/firestore";
import { useMemo, useState } from "react";
import { create } from "zustand";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useRuntime } from "../../hooks/useRuntime";
import { useMembership } from "../../hooks/useSession";

export type AlertItem = { alert: Alert; status: AlertStatus };

export type AlertList = {
  /** Newest first; undefined until loaded. */
  items: AlertItem[] | undefined;
  /** Null when every alert is loaded. */
  loadOlder: (() => void) | null;
};

const PAGE_SIZE = 30;

/** The tab's badge and its list share this, so that they show the same count. */
const useOpenLimitStore = create(() => ({ openLimit: PAGE_SIZE }));

/** Keeps the previous results on screen while a changed query loads. */
const useRetainedQuery = <Document>(liveQuery: Query | null): Document[] | undefined => {
  const documents = useLiveQuery<Document>(liveQuery);
  const [retained, setRetained] = useState(documents);
  if (documents && documents !== retained) setRetained(documents);
  return liveQuery ? (documents ?? retained) : [];
};

const useAlertCollection = (): Query => {
  const { firestore } = useRuntime().adapters.firebase;
  const { workspaceId } = useMembership().member;
  return useMemo(
    () =>
      query(
        collection(firestore, getWorkspaceCollectionPath(workspaceId, "alerts")),
        orderBy("createdAt", "desc"),
      ),
    [firestore, workspaceId],
  );
};

/** Joins `alerts`, newest first, with the member's own state of those that teammates own. */
const useAlertItems = (alerts: Alert[] | undefined): AlertItem[] | undefined => {
  const { firestore } = useRuntime().adapters.firebase;
  const memberId = useMembership().member.id;
  const now = useCurrentTime();

  // A view is never older than its alert. Whole days keep the query stable as alerts arrive.
  const oldest = alerts?.filter((alert) => alert.memberId !== memberId).pop();
  const viewsSince = oldest ? (Math.floor(oldest.createdAt / DAY_MS) - 1) * DAY_MS : null;
  const viewQuery = useMemo(() => {
    if (viewsSince === null) return null;
    const views = collection(firestore, getMemberCollectionPath(memberId, "alertViews"));
    return query(views, where("updatedAt", ">=", viewsSince));
  }, [firestore, memberId, viewsSince]);
  const views = useRetainedQuery<AlertView>(viewQuery);

  if (!alerts || !views) return undefined;
  const viewsByAlertId = new Map(views.map((view) => [view.alertId, view]));
  return alerts.map((alert) => ({
    alert,
    status: getAlertStatus(alert, viewsByAlertId.get(alert.id) ?? null, memberId, now),
  }));
};

/** The alerts that need the member's attention: their own, and for a manager the team's. */
export const useOpenAlerts = (): AlertList => {
  const { member } = useMembership();
  const isManager = canViewTeam(member);
  const allAlerts = useAlertCollection();
  const { openLimit } = useOpenLimitStore();

  const ownQuery = useMemo(
    () =>
      query(
        allAlerts,
        where("memberId", "==", member.id),
        where("state", "in", ["new", "snoozed"]),
        limit(openLimit),
      ),
    [allAlerts, member.id, openLimit],
  );
  // An alert that its owner has acknowledged stays open for a manager.
  const teamQuery = useMemo(
    () => (isManager ? query(allAlerts, where("state", "in", VIEW_STATES), limit(openLimit)) : null),
    [allAlerts, isManager, openLimit],
  );
  const own = useRetainedQuery<Alert>(ownQuery);
  const team = useRetainedQuery<Alert>(teamQuery);

  const alerts = own && team && uniqBy([...own, ...team], ({ id }) => id);
  const items = useAlertItems(alerts?.sort((first, second) => second.createdAt - first.createdAt));
  const hasOlder = own?.length === openLimit || team?.length === openLimit;
  return {
    items: items?.filter(({ status }) => status.state === "new"),
    loadOlder: hasOlder
      ? () => useOpenLimitStore.setState({ openLimit: openLimit + PAGE_SIZE })
      : null,
  };
};

/** The alerts that the member acknowledged or snoozed, and those that are marked wrong. */
export const useHandledAlerts = (): AlertList => {
  const { member } = useMembership();
  const isManager = canViewTeam(member);
  const allAlerts = useAlertCollection();
  const [alertLimit, setAlertLimit] = useState(2 * PAGE_SIZE);

  const alertQuery = useMemo(
    () =>
      query(allAlerts, ...(isManager ? [] : [where("memberId", "==", member.id)]), limit(alertLimit)),
    [allAlerts, isManager, member.id, alertLimit],
  );
  const alerts = useRetainedQuery<Alert>(alertQuery);
  const items = useAlertItems(alerts);
  return {
    items: items?.filter(({ status }) => status.state !== "new" && status.state !== "resolved"),
    loadOlder: alerts?.length === alertLimit ? () => setAlertLimit(alertLimit + PAGE_SIZE) : null,
  };
};
