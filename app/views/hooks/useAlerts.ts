import { canViewTeam } from "@ringnote/domains/accounts/member";
import { VIEW_STATES, type Alert, type AlertView } from "@ringnote/domains/alerts/alert";
import { getAlertStatus, type AlertStatus } from "@ringnote/domains/alerts/alertStatus";
import { removeSharedAlerts } from "@ringnote/domains/alerts/sharedAlerts";
import { DAY_MS } from "@ringnote/domains/shared/durations";
import {
  getMemberCollectionPath,
  getWorkspaceCollectionPath,
} from "@ringnote/domains/shared/paths";
import { collection, limit, orderBy, query, where, type Query } from "firebase/firestore";
import { useEffect, useMemo, useState } from "react";
import { create } from "zustand";
import { useCurrentTime } from "./useCurrentTime";
import { useLiveQuery } from "./useLiveQuery";
import { useRuntime } from "./useRuntime";
import { useMembership } from "./useSession";

export type AlertItem = { alert: Alert; status: AlertStatus };

export type AlertList = {
  /** Newest first; undefined until loaded. */
  items: AlertItem[] | undefined;
  /** Null when every alert is loaded. */
  loadOlder: (() => void) | null;
};

export type OpenAlertList = AlertList & {
  /** True when older alerts are not loaded, so the count is a minimum. */
  isCountPartial: boolean;
};

const PAGE_SIZE = 30;

/** The count is read at every start of the app, so it is exact only below this. */
export const MIN_PARTIAL_COUNT = 10;

/** A manager's handled alerts stay in the team query, so the search for open ones needs a bound. */
const TEAM_SEARCH_WINDOW_MS = 14 * DAY_MS;

/** The tab's badge and its list share this, so that they show the same count. */
const useOpenLimitStore = create(() => ({ openLimit: 0 }));

const raiseOpenLimit = (minLimit: number): void =>
  useOpenLimitStore.setState(({ openLimit }) => ({ openLimit: Math.max(openLimit, minLimit) }));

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

/** Joins `loaded`, newest first, with the member's own state of those that teammates own. */
const useAlertItems = (loaded: Alert[] | undefined): AlertItem[] | undefined => {
  const { firestore } = useRuntime().adapters.firebase;
  const memberId = useMembership().member.id;
  const now = useCurrentTime();
  const alerts = loaded && removeSharedAlerts(loaded, memberId);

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
export const useOpenAlerts = (pageSize = PAGE_SIZE): OpenAlertList => {
  const { member } = useMembership();
  const isManager = canViewTeam(member);
  const allAlerts = useAlertCollection();
  const openLimit = useOpenLimitStore((state) => Math.max(state.openLimit, pageSize));
  const now = useCurrentTime();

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
    () =>
      isManager ? query(allAlerts, where("state", "in", VIEW_STATES), limit(openLimit)) : null,
    [allAlerts, isManager, openLimit],
  );
  const own = useRetainedQuery<Alert>(ownQuery);
  const team = useRetainedQuery<Alert>(teamQuery);

  const items = useAlertItems(own && team && [...own, ...team])?.filter(
    ({ status }) => status.state === "new",
  );
  const lastOwn = own?.[openLimit - 1];
  const lastOfTeam = team?.[openLimit - 1];
  const hasOlder = lastOwn !== undefined || lastOfTeam !== undefined;
  const hasEnoughOpen = items !== undefined && items.length >= MIN_PARTIAL_COUNT;

  // Snoozed and handled alerts take up the loaded range, and must not hide older open ones.
  const isInSearchWindow = now - (lastOfTeam?.createdAt ?? 0) < TEAM_SEARCH_WINDOW_MS;
  const needsOlder =
    items !== undefined && !hasEnoughOpen && (lastOwn !== undefined || isInSearchWindow);
  useEffect(() => raiseOpenLimit(needsOlder ? 2 * openLimit : openLimit), [needsOlder, openLimit]);

  return {
    items,
    isCountPartial: hasOlder && hasEnoughOpen,
    loadOlder: hasOlder ? () => raiseOpenLimit(openLimit + PAGE_SIZE) : null,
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
      query(
        allAlerts,
        ...(isManager ? [] : [where("memberId", "==", member.id)]),
        limit(alertLimit),
      ),
    [allAlerts, isManager, member.id, alertLimit],
  );
  const alerts = useRetainedQuery<Alert>(alertQuery);
  const items = useAlertItems(alerts);
  return {
    items: items?.filter(({ status }) => status.state !== "new" && status.state !== "resolved"),
    loadOlder: alerts?.length === alertLimit ? () => setAlertLimit(alertLimit + PAGE_SIZE) : null,
  };
};
