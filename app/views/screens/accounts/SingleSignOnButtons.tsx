import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "../../../i18n";
import { getReasonMessage } from "../../../i18n/getErrorMessage";
import { AppText } from "../../components/AppText";
import { ConsentOverlay } from "../../components/ConsentOverlay";
import { Button } from "../../components/Button";
import { InlineError } from "../../components/InlineError";
import { useAccountProviders } from "../../hooks/useAccountProviders";
import { useSingleSignOn } from "../../hooks/useSingleSignOn";
import { SPACING } from "../../theme/metrics";
import { getSignInErrorReason } from "./getSignInErrorReason";

export const SingleSignOnButtons = (): ReactElement | null => {
  const providers = useAccountProviders();
  const { data: outcome, error, isPending, mutate } = useSingleSignOn();
  if (providers.length === 0) return null;

  return (
    <View style={styles.column}>
      <AppText variant="caption" isCentered style={styles.separator}>
        {t("accounts.singleSignOn.or")}
      </AppText>
      {providers.map((provider) => (
        <Button
          key={provider}
          label={t(`accounts.singleSignOn.${provider}`)}
          icon={provider}
          variant="secondary"
          onPress={() => mutate(provider)}
        />
      ))}
      {error && <InlineError message={getReasonMessage(getSignInErrorReason(error))} />}
      {(outcome?.status === "denied" || outcome?.status === "admin_approval_required") && (
        <InlineError message={t(`accounts.singleSignOn.${outcome.status}`)} />
      )}
      {isPending && <ConsentOverlay label={t("accounts.signIn.busy")} />}
    </View>
  );
};

const styles = StyleSheet.create({
  column: { gap: SPACING.md },
  separator: { marginBottom: SPACING.xs },
});
