import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { ActivityRow } from "../../../activity/activityTypes";
import { t } from "../../../i18n";
import { AppText } from "../../components/AppText";
import { Avatar } from "../../components/Avatar";
import { describeRecord } from "../../components/records/RecordRow";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { getExcessLength } from "../../helpers/summaryInput";
import { tryLocalWrite } from "../../helpers/tryLocalWrite";
import { useMatchToRecord } from "../../hooks/useMatchToRecord";
import { useRuntime } from "../../hooks/useRuntime";
import type { SummaryDraft } from "../../hooks/useSummaryDraft";

const getExplanation = (row: ActivityRow): string => {
  if (row.candidates.length > 0) return t("activity.detail.candidatesMessage");
  const isMatching = row.matchState === "unresolved" && row.syncState !== "ignored";
  return t(isMatching ? "activity.detail.matchingMessage" : "activity.detail.notMatchedMessage");
};

type UnmatchedCardProps = { row: ActivityRow; draft: SummaryDraft };

export const UnmatchedCard = ({ row, draft }: UnmatchedCardProps): ReactElement => {
  const navigation = useNavigation();
  const { activity } = useRuntime();
  const matchToRecord = useMatchToRecord();
  const params = { interactionId: row.id };
  const hasAddress = row.counterpartE164 !== null || row.counterpartEmail !== null;

  // A match logs the interaction at once, so what the member has typed must be part of it.
  const saveDraftThen = (startMatch: () => unknown) => async (): Promise<void> => {
    if (draft.isEdited && getExcessLength(draft.input.summary) === 0) {
      if (!(await tryLocalWrite(activity.saveSummary(row.id, draft.input)))) return;
      draft.resetInput();
    }
    startMatch();
  };

  return (
    <RowGroup>
      <Row
        icon="link-variant-off"
        title={t("activity.detail.notMatched")}
        subtitle={getExplanation(row)}
      />
      {row.candidates.map((candidate) => (
        <Row
          key={candidate.id}
          leading={<Avatar name={candidate.name} size={36} />}
          title={candidate.name}
          subtitle={describeRecord(candidate)}
          trailing={
            <AppText variant="label" color="primary">
              {t("activity.detail.choose")}
            </AppText>
          }
          onPress={saveDraftThen(() => matchToRecord(row.id, candidate))}
        />
      ))}
      <Row
        icon="account-search-outline"
        title={t("activity.detail.matchToRecord")}
        onPress={saveDraftThen(() => navigation.navigate("RecordSearch", params))}
      />
      {hasAddress && (
        <Row
          icon="account-plus-outline"
          title={t("activity.detail.createRecord")}
          onPress={saveDraftThen(() => navigation.navigate("NewRecord", params))}
        />
      )}
    </RowGroup>
  );
};
