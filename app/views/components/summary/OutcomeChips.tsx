import type { SummaryInput } from "@ringnote/domains/capture/memberInput";
import type { InteractionKind } from "@ringnote/domains/interactions/interaction";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { listOutcomes, selectOutcome } from "../../helpers/summaryInput";
import { useRuntime } from "../../hooks/useRuntime";
import { ChipGroup } from "../ChipGroup";
import { FollowUpField } from "./FollowUpField";

type OutcomeChipsProps = {
  kind: InteractionKind;
  input: SummaryInput;
  onChange: (changes: Partial<SummaryInput>) => void;
};

/** Selects the outcome with one tap, and the due date of a follow-up. */
export const OutcomeChips = ({ kind, input, onChange }: OutcomeChipsProps): ReactElement => {
  const { getTime } = useRuntime().adapters;
  const options = listOutcomes(kind).map((value) => ({
    value,
    label: t(`activity.summary.outcomes.${value}`),
  }));
  const noFollowUp = { value: "none" as const, label: t("activity.summary.noFollowUp") };
  return (
    <>
      <ChipGroup
        layout="fill"
        accessibilityLabel={t("activity.summary.outcome")}
        options={kind === "call" ? options : [noFollowUp, ...options]}
        value={input.outcome ?? "none"}
        onChange={(value) => onChange(selectOutcome(value === "none" ? null : value, getTime()))}
      />
      {input.followUpDate && (
        <FollowUpField
          date={input.followUpDate}
          onChange={(followUpDate) => onChange({ followUpDate })}
        />
      )}
    </>
  );
};
