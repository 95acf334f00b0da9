import { isHeld, isPromptDue } from "@ringnote/domains/capture/summaryPrompt";
import { getNextOccurrence } from "@ringnote/domains/shared/localTime";
import { formatPhoneNumber } from "@ringnote/domains/phone/formatPhoneNumber";
import { joinDetails } from "@ringnote/domains/shared/joinDetails";
import { Mutex } from "async-mutex";
import type { LocalNotification } from "../adapters/deviceAdapters";
import { t } from "../i18n";
import { formatDuration } from "../i18n/formatters";
import type { EntryStore } from "../outbox/entry";
import type { ActivityRow } from "./activityTypes";
import type { MemberContext } from "../runtime/memberContext";

const REMINDER_ID = "summary-reminder";

export type PromptNotifications = {
  /** Shows the prompts that are due in the background, and schedules the end-of-day reminder. */
  update: (getRowsAwaitingSummary: () => ActivityRow[]) => Promise<void>;
  cancelAll: () => Promise<void>;
};

export const createPromptNotifications = (
  context: MemberContext,
  entries: EntryStore,
): PromptNotifications => {
  const { notifications, appState, getTime } = context.adapters;
  const mutex = new Mutex();
  /** Undefined until this process has set the reminder, which an earlier one may have scheduled. */
  let scheduledReminder: string | undefined;

  const createPrompt = (row: ActivityRow): LocalNotification => {
    const { region } = context.getMembership().member;
    const name =
      row.matchedRecordName ??
      row.deviceLabel ??
      formatPhoneNumber(row.counterpartE164 ?? "", region);
    const details = joinDetails(row.matchedCompany, formatDuration(row.durationSec));
    return {
      id: row.id,
      title: t("capture.prompt.title", { name }),
      body: t("capture.prompt.body", { details }),
      path: `interactions/${row.id}`,
      isPrompt: true,
      showAt: null,
    };
  };

  const createReminder = (heldRows: ActivityRow[]): LocalNotification | null => {
    if (heldRows.length === 0) return null;
    const { member, captureRule } = context.getMembership();
    const lastHeldAt = Math.max(...heldRows.map(({ updatedAt }) => updatedAt));
    const showAt = getNextOccurrence(lastHeldAt, captureRule.hoursEnd, member.timezone);
    if (showAt <= getTime()) return null;
    return {
      id: REMINDER_ID,
      title: t("capture.reminder.title", { count: heldRows.length }),
      body: t("capture.reminder.body", { count: heldRows.length }),
      path: "activity",
      isPrompt: false,
      showAt,
    };
  };

  const showPrompts = async (rows: ActivityRow[]): Promise<void> => {
    const { captureRule } = context.getMembership();
    for (const row of rows) {
      const isNew = entries.get(row.id)?.promptState === "new";
      if (!isNew || !isPromptDue(row, captureRule, getTime())) continue;
      await notifications.show(createPrompt(row));
      await entries.update(row.id, (entry) =>
        entry?.promptState === "new" ? { ...entry, promptState: "notified" } : entry,
      );
    }
  };

  const scheduleReminder = async (rows: ActivityRow[]): Promise<void> => {
    const reminder = createReminder(rows.filter(isHeld));
    const serializedReminder = JSON.stringify(reminder);
    if (serializedReminder === scheduledReminder) return;
    // A reminder that has been shown stays for as long as its calls are held.
    if (reminder) await notifications.show(reminder);
    else if (!rows.some(isHeld)) await notifications.cancel(REMINDER_ID);
    else return;
    scheduledReminder = serializedReminder;
  };

  return {
    update: (getRowsAwaitingSummary) =>
      mutex.runExclusive(async () => {
        if (!appState.isForeground()) await showPrompts(getRowsAwaitingSummary());
        await scheduleReminder(getRowsAwaitingSummary());
      }),
    cancelAll: async () => {
      const notifiedIds = entries
        .getAll()
        .flatMap(({ promptState, interaction }) =>
          promptState === "notified" ? interaction.id : [],
        );
      scheduledReminder = undefined;
      await Promise.all([REMINDER_ID, ...notifiedIds].map((id) => notifications.cancel(id)));
    },
  };
};
