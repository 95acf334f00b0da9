import { useNavigation } from "@react-navigation/native";
import type { OpportunitySnapshot } from "@ringnote/domains/crm/opportunity";
import { joinDetails } from "@ringnote/domains/shared/joinDetails";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { ActivityRow } from "../../../activity/activityTypes";
import { t } from "../../../i18n";
import { OptionSheet } from "../../components/OptionSheet";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { TextButton } from "../../components/TextButton";
import { describeOpportunity } from "../../helpers/describeOpportunity";
import { tryLocalWrite } from "../../helpers/tryLocalWrite";
import { useRuntime } from "../../hooks/useRuntime";
import { SPACING } from "../../theme/metrics";

type MatchedRecordCardProps = {
  row: ActivityRow;
  recordId: string;
  opportunities: OpportunitySnapshot[];
  isEditable: boolean;
};

export const MatchedRecordCard = ({
  row,
  recordId,
  opportunities,
  isEditable,
}: MatchedRecordCardProps): ReactElement => {
  const navigation = useNavigation();
  const { activity } = useRuntime();
  const [isChoosingOpportunity, setIsChoosingOpportunity] = useState(false);
  const hasOpportunityChoice =
    isEditable && opportunities.some(({ id }) => id !== row.opportunityId);

  const chooseOpportunity = (opportunityId: string): void => {
    const opportunity = opportunities.find(({ id }) => id === opportunityId);
    if (opportunity) void tryLocalWrite(activity.chooseOpportunity(row.id, opportunity));
  };

  return (
    <>
      <RowGroup>
        <View style={[styles.recordRow, isEditable && styles.editableRecordRow]}>
          <View style={styles.record}>
            <Row
              icon="link-variant"
              title={row.matchedCompany ?? row.matchedRecordName ?? t("records.detail.title")}
              subtitle={joinDetails(
                row.matchedRecordType && t(`records.types.${row.matchedRecordType}`),
                !hasOpportunityChoice && row.opportunityName,
              )}
              trailing={isEditable ? null : undefined}
              onPress={() => navigation.navigate("Record", { recordId })}
            />
          </View>
          {isEditable && (
            <TextButton
              label={t("activity.detail.change")}
              accessibilityLabel={t("activity.detail.changeRecord")}
              onPress={() => navigation.navigate("RecordSearch", { interactionId: row.id })}
            />
          )}
        </View>
        {hasOpportunityChoice && (
          <Row
            icon="briefcase-outline"
            title={t("activity.detail.opportunity")}
            value={row.opportunityName ?? t("activity.detail.choose")}
            onPress={() => setIsChoosingOpportunity(true)}
          />
        )}
      </RowGroup>
      <OptionSheet
        isVisible={isChoosingOpportunity}
        title={t("activity.detail.chooseOpportunity")}
        options={opportunities.map((opportunity) => ({
          value: opportunity.id,
          label: opportunity.name,
          description: describeOpportunity(opportunity),
        }))}
        value={row.opportunityId ?? undefined}
        onChange={chooseOpportunity}
        onDismiss={() => setIsChoosingOpportunity(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  recordRow: { flexDirection: "row", alignItems: "center" },
  editableRecordRow: { paddingRight: SPACING.lg },
  record: { flex: 1 },
});
