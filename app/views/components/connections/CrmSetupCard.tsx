import {
  EXTERNAL_ID_FIELD,
  LAST_WRITTEN_FIELD,
  PERMISSION_SET_NAME,
} from "@ringnote/domains/crmConnection/crmStatus";
import {
  checkCrmSetupOperation,
  getCrmStatusOperation,
} from "@ringnote/domains/crmConnection/operations";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "../../../i18n";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { Card } from "../Card";
import { Icon, type IconName } from "../Icon";
import { showErrorSnackbar, showSnackbar } from "../Snackbar";
import { useOperationMutation } from "../../hooks/useOperationMutation";
import { useOperationQuery } from "../../hooks/useOperationQuery";
import { useMembership } from "../../hooks/useSession";
import { SPACING } from "../../theme/metrics";

const SetupStep = ({ icon, text }: { icon: IconName; text: string }): ReactElement => (
  <View style={styles.step}>
    <Icon name={icon} color="primary" />
    <AppText selectable style={styles.stepText}>
      {text}
    </AppText>
  </View>
);

/** Tells an admin what the connected org lacks. */
export const CrmSetupCard = (): ReactElement => {
  const { crmProblem } = useMembership().workspace;
  const missingFields = useOperationQuery(getCrmStatusOperation, {}).data?.missingFields ?? [];
  const check = useOperationMutation(checkCrmSetupOperation, [getCrmStatusOperation]);

  const checkSetup = (): Promise<void> =>
    check
      .mutateAsync({})
      .then(
        ({ problem }) =>
          showSnackbar(t(problem ? "team.crm.setup.stillMissing" : "team.crm.setup.ready")),
        showErrorSnackbar,
      );

  return (
    <Card title={t("team.crm.setup.title")} style={styles.card}>
      {crmProblem === "api_disabled" ? (
        <AppText>{t("team.crm.setup.apiDisabled")}</AppText>
      ) : (
        <>
          <AppText variant="secondary">{t("team.crm.setup.reason")}</AppText>
          <SetupStep
            icon="numeric-1-circle-outline"
            text={t("team.crm.setup.field", { field: EXTERNAL_ID_FIELD })}
          />
          <SetupStep
            icon="numeric-2-circle-outline"
            text={t("team.crm.setup.notesField", { field: LAST_WRITTEN_FIELD })}
          />
          <SetupStep
            icon="numeric-3-circle-outline"
            text={t("team.crm.setup.access", { permissionSet: PERMISSION_SET_NAME })}
          />
        </>
      )}
      {missingFields.length > 0 && (
        <AppText variant="caption">
          {t("team.crm.setup.missing", { fields: missingFields.join(", ") })}
        </AppText>
      )}
      <Button
        label={t("team.crm.setup.check")}
        variant="tonal"
        icon="refresh"
        isLoading={check.isPending}
        onPress={checkSetup}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  step: { flexDirection: "row", gap: SPACING.sm },
  stepText: { flex: 1 },
});
