import type { RecordReference } from "@ringnote/domains/crm/crmRecord";
import { formatPhoneNumber } from "@ringnote/domains/phone/formatPhoneNumber";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "../../../i18n";
import { KIND_ICONS } from "../../helpers/describeRow";
import { useOpenInCrm } from "../../hooks/useOpenInCrm";
import { useRuntime } from "../../hooks/useRuntime";
import { useMembership } from "../../hooks/useSession";
import { SPACING } from "../../theme/metrics";
import { ActionSheet } from "../ActionSheet";
import { AppText } from "../AppText";
import { Avatar } from "../Avatar";
import type { IconName } from "../Icon";
import { showSnackbar } from "../Snackbar";
import { Touchable } from "../Touchable";

type PhoneAction = "call" | "text";

const ACTION_ICONS = { ...KIND_ICONS, crm: "open-in-new" } satisfies Record<string, IconName>;

type ActionButtonProps = { action: PhoneAction | "email" | "crm"; onPress: () => void };

const ActionButton = ({ action, onPress }: ActionButtonProps): ReactElement => (
  <Touchable aria-label={t(`records.actions.${action}`)} onPress={onPress} style={styles.button}>
    <Avatar icon={ACTION_ICONS[action]} tone="primary" />
    <AppText variant="caption">{t(`records.actions.${action}`)}</AppText>
  </Touchable>
);

const reportOpenFailure = (): void => showSnackbar(t("activity.openFailed"));

/** iOS also reports a failure when the member cancels its call confirmation. */
const reportDialFailure = (): void => showSnackbar(t("activity.callNotStarted"));

type ContactActionsProps = {
  record: RecordReference | null;
  phonesE164: string[];
  email: string | undefined;
  /** The Salesforce record or activity that the Salesforce button opens. */
  crmId: string | null;
};

/** Call, Text, Email and Salesforce. An action without an address is left out. */
export const ContactActions = ({
  record,
  phonesE164,
  email,
  crmId,
}: ContactActionsProps): ReactElement | null => {
  const { activity, adapters } = useRuntime();
  const { member } = useMembership();
  const [pendingAction, setPendingAction] = useState<PhoneAction | null>(null);
  const [firstPhone] = phonesE164;
  const openInCrm = useOpenInCrm();
  const openCrmTarget = openInCrm && crmId && (() => openInCrm(crmId));
  if (!firstPhone && !email && !openCrmTarget) return null;

  const openUrl = (url: string): Promise<void> => adapters.openUrl(url).catch(reportOpenFailure);

  const contactNumber = (action: PhoneAction, phoneE164: string): Promise<void> =>
    action === "call"
      ? activity.dial(phoneE164, record).catch(reportDialFailure)
      : openUrl(`sms:${phoneE164}`);

  return (
    <View style={styles.row}>
      {firstPhone &&
        (["call", "text"] as const).map((action) => (
          <ActionButton
            key={action}
            action={action}
            onPress={() =>
              phonesE164.length > 1 ? setPendingAction(action) : contactNumber(action, firstPhone)
            }
          />
        ))}
      {email && <ActionButton action="email" onPress={() => openUrl(`mailto:${email}`)} />}
      {openCrmTarget && <ActionButton action="crm" onPress={openCrmTarget} />}
      {pendingAction && (
        <ActionSheet
          isVisible
          title={t("records.actions.chooseNumber")}
          actions={phonesE164.map((phoneE164) => ({
            icon: KIND_ICONS[pendingAction],
            title: formatPhoneNumber(phoneE164, member.region),
            onPress: () => contactNumber(pendingAction, phoneE164),
          }))}
          onDismiss={() => setPendingAction(null)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "center", flexWrap: "wrap", rowGap: SPACING.sm },
  button: { minWidth: 66, alignItems: "center", gap: SPACING.xs, paddingHorizontal: 2 },
});
