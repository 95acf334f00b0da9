import { useNavigation } from "@react-navigation/native";
import { joinDetails } from "@ringnote/domains/shared/joinDetails";
import type { Suggestion } from "@ringnote/domains/suggestions/suggestion";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "../../../i18n";
import { formatDay } from "../../../i18n/formatters";
import { AppText } from "../../components/AppText";
import { Avatar } from "../../components/Avatar";
import { Badge } from "../../components/Badge";
import { Row } from "../../components/Row";
import { SPACING } from "../../theme/metrics";
import { getSuggestedName } from "./useSuggestionActions";

const AddedBadge = ({ suggestion }: { suggestion: Suggestion }): ReactElement => {
  if (suggestion.state === "approved") {
    return <Badge tone="warning" icon="clock-outline" label={t("suggestions.added.waiting")} />;
  }
  return suggestion.isAutomatic ? (
    <Badge tone="primary" icon="flash-outline" label={t("suggestions.added.automatic")} />
  ) : (
    <Badge tone="success" icon="check" label={t("suggestions.added.approved")} />
  );
};

export const AddedRow = ({ suggestion }: { suggestion: Suggestion }): ReactElement => {
  const navigation = useNavigation();
  const { fields, recordId, updatedAt } = suggestion;
  const name = getSuggestedName(suggestion);
  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      subtitle={joinDetails(t(`records.types.${fields.type}`), fields.company)}
      trailing={
        <View style={styles.trailing}>
          <AppText variant="caption">{formatDay(updatedAt)}</AppText>
          <AddedBadge suggestion={suggestion} />
        </View>
      }
      onPress={recordId ? () => navigation.navigate("Record", { recordId }) : undefined}
    />
  );
};

const styles = StyleSheet.create({
  trailing: { alignItems: "flex-end", gap: SPACING.xs },
});
