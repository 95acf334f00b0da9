import { useNavigation } from "@react-navigation/native";
import { getRecordName } from "@ringnote/domains/crm/crmRecord";
import type { Suggestion } from "@ringnote/domains/suggestions/suggestion";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "../../../i18n";
import { getErrorMessage } from "../../../i18n/getErrorMessage";
import { AppText } from "../../components/AppText";
import { Avatar } from "../../components/Avatar";
import { Badge } from "../../components/Badge";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { InlineError } from "../../components/InlineError";
import { TextButton } from "../../components/TextButton";
import { RADIUS, SPACING } from "../../theme/metrics";
import { useAppTheme } from "../../theme/theme";
import { getSuggestedName, useSuggestionActions } from "./useSuggestionActions";

const SuggestionSource = ({ suggestion }: { suggestion: Suggestion }): ReactElement => {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const { reason, sourceInteractionId: interactionId } = suggestion;
  return (
    <View style={[styles.row, styles.source, { backgroundColor: colors.background }]}>
      <Icon name={reason.kind === "email" ? "email-outline" : "calendar-outline"} size={18} />
      <AppText variant="secondary" color="onSurface" style={styles.expanded}>
        {reason.kind === "email"
          ? t("suggestions.reasons.email", { count: reason.threadCount })
          : t("suggestions.reasons.meeting")}
      </AppText>
      <TextButton
        label={t("suggestions.view")}
        accessibilityLabel={t("suggestions.viewSource", { name: getSuggestedName(suggestion) })}
        onPress={() => navigation.navigate("InteractionDetail", { interactionId })}
      />
    </View>
  );
};

export const SuggestionCard = ({ suggestion }: { suggestion: Suggestion }): ReactElement => {
  const navigation = useNavigation();
  const actions = useSuggestionActions(suggestion);
  const { fields, refusalMessage } = suggestion;
  const name = getSuggestedName(suggestion);
  const hasLastName = fields.lastName !== "";
  const isBusy = actions.isApproving || actions.isDismissing;
  const errorMessage = actions.approvalError
    ? getErrorMessage(actions.approvalError)
    : refusalMessage && t("errors.crm_refused", { message: refusalMessage });
  const openEditor = (): void =>
    navigation.navigate("EditSuggestion", { suggestionId: suggestion.id });

  return (
    <Card style={styles.card} testID="suggestion-card">
      <View style={styles.row}>
        <Avatar name={getRecordName(fields)} />
        <View style={styles.expanded}>
          <View style={styles.row}>
            <AppText variant="rowTitle" numberOfLines={hasLastName ? 2 : 1} style={styles.expanded}>
              {name}
            </AppText>
            <Badge
              label={t(`records.types.${fields.type}`)}
              tone={fields.type === "contact" ? "primary" : "neutral"}
            />
          </View>
          <AppText variant="secondary" numberOfLines={1}>
            {fields.company}
          </AppText>
          {name !== fields.email && (
            <AppText variant="secondary" numberOfLines={1}>
              {fields.email}
            </AppText>
          )}
        </View>
      </View>
      <SuggestionSource suggestion={suggestion} />
      <InlineError message={errorMessage} />
      <View style={[styles.row, styles.actions]}>
        <TextButton
          label={t("suggestions.dismiss")}
          accessibilityLabel={t("suggestions.dismissNamed", { name })}
          color="onSurfaceVariant"
          isDisabled={isBusy}
          onPress={actions.dismissSuggestion}
        />
        {hasLastName && (
          <TextButton
            label={t("suggestions.edit")}
            accessibilityLabel={t("suggestions.editNamed", { name })}
            isDisabled={isBusy}
            onPress={openEditor}
          />
        )}
        <Button
          label={t(hasLastName ? "suggestions.approve" : "suggestions.addName")}
          variant="tonal"
          isLoading={actions.isApproving}
          isDisabled={actions.isDismissing}
          onPress={hasLastName ? () => actions.approveSuggestion(fields) : openEditor}
          style={styles.approval}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  expanded: { flex: 1, minWidth: 0 },
  source: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.card },
  actions: { gap: SPACING.xl },
  approval: { marginLeft: "auto", minWidth: 128 },
});
