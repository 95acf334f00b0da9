import type { ManualEntry } from "@ringnote/domains/capture/memberInput";
import { parseDurationMinutes } from "@ringnote/domains/capture/parseDurationMinutes";
import { toRecordReference } from "@ringnote/domains/crm/crmRecord";
import type { Direction, Outcome } from "@ringnote/domains/interactions/interaction";
import { MINUTE_MS, SECOND_MS } from "@ringnote/domains/shared/durations";
import { useEffect, useState, type ReactElement } from "react";
import { t } from "../../../i18n";
import { Button } from "../../components/Button";
import { ChipGroup } from "../../components/ChipGroup";
import { Field } from "../../components/Field";
import { FormScaffold } from "../../components/FormScaffold";
import { SegmentedControl } from "../../components/SegmentedControl";
import { StackHeader } from "../../components/StackHeader";
import { DurationField } from "../../components/summary/DurationField";
import { OutcomeChips } from "../../components/summary/OutcomeChips";
import { SummaryField } from "../../components/summary/SummaryField";
import { getDirectionLabel } from "../../helpers/describeRow";
import { CONNECTED_CALL_INPUT, getExcessLength } from "../../helpers/summaryInput";
import { tryLocalWrite } from "../../helpers/tryLocalWrite";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useRecord } from "../../hooks/useRecord";
import { useRuntime } from "../../hooks/useRuntime";
import { useSaveFeedback } from "../../hooks/useSaveFeedback";
import type { RootScreenProps } from "../../navigation/types";
import { CounterpartField, type Counterpart } from "./CounterpartField";
import { StartTimeField } from "./StartTimeField";

type Kind = ManualEntry["kind"];
type FormValues = Omit<ManualEntry, "counterpartE164" | "durationSec" | "startedAt">;

const KIND_OPTIONS = (["call", "text"] as const).map((value) => ({
  value,
  label: t(`activity.kinds.${value}`),
}));

const DIRECTIONS_BY_KIND: Record<Kind, Direction[]> = {
  call: ["outbound", "inbound", "missed"],
  text: ["outbound", "inbound"],
};

const getDefaultOutcome = (kind: Kind, direction: Direction): Outcome | null => {
  if (kind !== "call") return null;
  return direction === "missed" ? "no_answer" : "connected";
};

export const LogInteractionScreen = ({
  navigation,
  route,
}: RootScreenProps<"LogInteraction">): ReactElement => {
  const { activity, adapters } = useRuntime();
  const showSaveFeedback = useSaveFeedback();
  const now = useCurrentTime();
  const initialRecord = useRecord(route.params?.recordId ?? null);
  const [counterpart, setCounterpart] = useState<Counterpart | null>(
    initialRecord
      ? { record: initialRecord, phoneE164: initialRecord.phonesE164[0] ?? null }
      : null,
  );
  const [durationText, setDurationText] = useState("");
  const [openedAt] = useState(adapters.getTime);
  const [chosenStart, setChosenStart] = useState<number | null>(null);
  const [saveState, setSaveState] = useState<"editing" | "saving" | "saved">("editing");
  const [values, setValues] = useState<FormValues>(() => ({
    ...CONNECTED_CALL_INPUT,
    id: adapters.createUuid(),
    kind: "call",
    direction: "outbound",
  }));

  const { kind, direction, summary } = values;
  const hasDuration = kind === "call" && direction !== "missed";
  const durationSec = hasDuration ? parseDurationMinutes(durationText) : 0;
  // Until the member chooses a time, the call ended when the form opened.
  const startedAt = chosenStart ?? openedAt - (durationSec ?? 0) * SECOND_MS;
  const isInFuture = startedAt > Math.max(now, openedAt) + MINUTE_MS;
  const isValid = durationSec !== null && !isInFuture && getExcessLength(summary) === 0;

  useEffect(() => {
    if (saveState === "saved") navigation.goBack();
  }, [navigation, saveState]);

  const updateValues = (changes: Partial<FormValues>): void => setValues({ ...values, ...changes });

  const selectKindAndDirection = (nextKind: Kind, nextDirection: Direction): void => {
    const keepsOutcome =
      values.outcome === "follow_up" ||
      (nextKind === kind && values.outcome !== getDefaultOutcome(kind, direction));
    const outcome = keepsOutcome ? values.outcome : getDefaultOutcome(nextKind, nextDirection);
    updateValues({ kind: nextKind, direction: nextDirection, outcome });
  };

  const saveEntry = async (): Promise<void> => {
    if (!counterpart || durationSec === null) return;
    const { record, phoneE164 } = counterpart;
    const entry = { ...values, startedAt, durationSec, counterpartE164: phoneE164 };
    setSaveState("saving");
    const isSaved = await tryLocalWrite(
      Promise.all([
        activity.logManually(entry, record && toRecordReference(record)),
        record && activity.cacheRecord(record),
      ]),
    );
    setSaveState(isSaved ? "saved" : "editing");
    if (isSaved) showSaveFeedback({ isUnmatched: record === null });
  };

  return (
    <FormScaffold
      header={<StackHeader title={t(`activity.log.titles.${kind}`)} />}
      hasUnsavedChanges={saveState !== "saved" && summary.trim() !== ""}
      footer={
        <Button
          label={t("activity.summary.save")}
          isLoading={saveState !== "editing"}
          isDisabled={!counterpart || !isValid}
          onPress={saveEntry}
        />
      }
    >
      <SegmentedControl
        accessibilityLabel={t("activity.log.kind")}
        options={KIND_OPTIONS}
        value={kind}
        onChange={(nextKind) => selectKindAndDirection(nextKind, "outbound")}
      />
      <CounterpartField value={counterpart} onChange={setCounterpart} />
      <SummaryField
        kind={kind}
        value={summary}
        onChangeText={(text) => updateValues({ summary: text })}
      />
      <Field label={t("activity.summary.outcome")}>
        <OutcomeChips kind={kind} input={values} onChange={updateValues} />
      </Field>
      <Field label={t("activity.log.direction")}>
        <ChipGroup
          layout="fill"
          accessibilityLabel={t("activity.log.direction")}
          options={DIRECTIONS_BY_KIND[kind].map((value) => ({
            value,
            label: getDirectionLabel(kind, value) ?? "",
          }))}
          value={direction}
          onChange={(nextDirection) => selectKindAndDirection(kind, nextDirection)}
        />
      </Field>
      <StartTimeField
        value={startedAt}
        error={isInFuture ? t("activity.log.inFuture") : null}
        onChange={setChosenStart}
      />
      {hasDuration && <DurationField value={durationText} onChangeText={setDurationText} />}
    </FormScaffold>
  );
};
