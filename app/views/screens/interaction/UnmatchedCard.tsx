import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { ActivityRow } from "../../../activity/activityTypes";
import { t } from "../../../i18n";
import { AppText } from "../../components/AppText";
import { Avatar } from "../../components/Avatar";
import { describeRecord } from "../../components/records/RecordRow";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { useMatchToRecord } from "../../hooks/useMatchToRecord";

const getExplanation = (row: ActivityRow): string => {
  if (row.candidates.length > 0) return t("activity.detail.candidatesMessage");
  const isMatching = row.matchState === "unresolved" && row.syncState !== "ignored";
  return t(isMatching ? "activity.detail.matchingMessage" : "activity.detail.notMatchedMessage");
};

export const UnmatchedCard = ({ row }: { row: ActivityRow }): ReactElement => {
  const navigation = useNavigation();
  const matchToRecord = useMatchToRecord();
  const params = { interactionId: row.id };
  const hasAddress = row.counterpartE164 !== null || row.counterpartEmail !== null;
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
          onPress={() => matchToRecord(row.id, candidate)}
        />
      ))}
      <Row
        icon="account-search-outline"
        title={t("activity.detail.matchToRecord")}
        onPress={() => navigation.navigate("RecordSearch", params)}
      />
      {hasAddress && (
        <Row
          icon="account-plus-outline"
          title={t("activity.detail.createRecord")}
          onPress={() => navigation.navigate("NewRecord", params)}
        />
      )}
    </RowGroup>
  );
};
