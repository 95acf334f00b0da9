import type { ManualEntry } from "@ringnote/domains/capture/memberInput";
import { parseDurationMinutes } from "@ringnote/domains/capture/parseDurationMinutes";
import { formatPhoneNumber } from "@ringnote/domains/phone/formatPhoneNumber";
import { joinDetails } from "@ringnote/domains/shared/joinDetails";
import { useState, type ReactElement } from "react";
import { Keyboard } from "react-native";
import type { DialedCall } from "../../../activity/activityTypes";
import { t } from "../../../i18n";
import { formatTime } from "../../../i18n/formatters";
import { DurationField } from "../../components/summary/DurationField";
import { CONNECTED_CALL_INPUT } from "../../helpers/summaryInput";
import { useRuntime } from "../../hooks/useRuntime";
import { useSaveFeedback } from "../../hooks/useSaveFeedback";
import { useMembership } from "../../hooks/useSession";
import { useSummaryDraft } from "../../hooks/useSummaryDraft";
import { SummarySheet } from "./SummarySheet";

/** Asks about a call that the app dialed but cannot confirm, so only an answer closes it. */
export const DialedCallSheet = ({ call }: { call: DialedCall }): ReactElement => {
  const { activity } = useRuntime();
  const { region } = useMembership().member;
  const showSaveFeedback = useSaveFeedback();
  const draft = useSummaryDraft(call.id, CONNECTED_CALL_INPUT);
  const [durationText, setDurationText] = useState(String(Math.ceil(call.durationSec / 60)));
  // The time away from the app is not talk time when nobody answered.
  const isAnswered = draft.input.outcome !== "no_answer";
  const durationSec = isAnswered ? parseDurationMinutes(durationText) : 0;

  const entry: ManualEntry = {
    ...draft.input,
    id: call.id,
    kind: "call",
    direction: "outbound",
    counterpartE164: call.phoneE164,
    startedAt: call.startedAt,
    durationSec: durationSec ?? call.durationSec,
  };

  const saveCall = async (): Promise<void> => {
    await activity.logManually(entry, call.record);
    showSaveFeedback();
  };

  const postponeCall = async (): Promise<void> => {
    await activity.logManually(entry, call.record, { isHeldForSummary: true });
  };

  return (
    <SummarySheet
      kind="call"
      personName={call.record?.name ?? null}
      title={call.record?.name ?? formatPhoneNumber(call.phoneE164, region)}
      subtitle={joinDetails(
        call.record?.company ?? t("activity.directions.outbound"),
        formatTime(call.startedAt),
      )}
      draft={draft}
      areChildrenValid={durationSec !== null}
      onSave={saveCall}
      onLater={postponeCall}
      onDismiss={async () => Keyboard.dismiss()}
      onDenyCall={() => activity.dismissPrompt(call.id)}
    >
      {isAnswered && <DurationField value={durationText} onChangeText={setDurationText} />}
    </SummarySheet>
  );
};
