import { useNavigation } from "@react-navigation/native";
import { removeFromCrmOperation } from "@ringnote/domains/crmConnection/operations";
import { formatPhoneNumber } from "@ringnote/domains/phone/formatPhoneNumber";
import { useState, type ReactElement } from "react";
import type { ActivityRow } from "../../../activity/activityTypes";
import { t } from "../../../i18n";
import { ActionSheet, type SheetAction } from "../../components/ActionSheet";
import { BusyOverlay } from "../../components/BusyOverlay";
import { confirmAction } from "../../components/ConfirmDialog";
import { IconButton } from "../../components/IconButton";
import { showErrorSnackbar, showSnackbar } from "../../components/Snackbar";
import { tryLocalWrite } from "../../helpers/tryLocalWrite";
import { useOperationMutation } from "../../hooks/useOperationMutation";
import { useRuntime } from "../../hooks/useRuntime";
import { useMembership } from "../../hooks/useSession";

export const InteractionMenu = ({ row }: { row: ActivityRow }): ReactElement => {
  const navigation = useNavigation();
  const { activity } = useRuntime();
  const { region } = useMembership().member;
  const removal = useOperationMutation(removeFromCrmOperation);
  const [isOpen, setIsOpen] = useState(false);

  const excludeNumber = async (value: string): Promise<void> => {
    const exclusion = { type: "phone", value, label: row.deviceLabel } as const;
    if (!(await tryLocalWrite(activity.addExclusion(exclusion)))) return;
    showSnackbar(t("activity.detail.excluded", { number: formatPhoneNumber(value, region) }), {
      onUndo: () => tryLocalWrite(activity.removeExclusion(value)),
    });
  };

  const deleteLocally = async (): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: t("activity.detail.deleteTitle"),
      message: t("activity.detail.deleteMessage"),
      confirmLabel: t("activity.detail.deleteConfirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    if (await tryLocalWrite(activity.deleteLocally(row.id)))
      showSnackbar(t("activity.detail.deleted"));
  };

  const removeFromCrm = async (): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: t("activity.detail.removeTitle"),
      message: t("activity.detail.removeMessage"),
      confirmLabel: t("activity.detail.removeConfirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    removal.mutate(
      { interactionId: row.id },
      { onSuccess: () => showSnackbar(t("activity.detail.removed")), onError: showErrorSnackbar },
    );
  };

  const actions: SheetAction[] = [];
  const { counterpartE164 } = row;
  if (counterpartE164 && !row.matchedRecordId && row.ignoreReason !== "excluded") {
    actions.push({
      icon: "account-cancel-outline",
      title: t("activity.detail.exclude"),
      subtitle: t("activity.detail.excludeSubtitle"),
      onPress: () => excludeNumber(counterpartE164),
    });
  }
  actions.push({
    icon: "trash-can-outline",
    title: t("activity.detail.delete"),
    subtitle: t("activity.detail.deleteSubtitle"),
    isDestructive: true,
    onPress: deleteLocally,
  });
  if (row.crmActivityId) {
    actions.push({
      icon: "cloud-remove-outline",
      title: t("activity.detail.remove"),
      subtitle: t("activity.detail.removeSubtitle"),
      isDestructive: true,
      onPress: removeFromCrm,
    });
  }

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t("common.moreActions")}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet isVisible={isOpen} actions={actions} onDismiss={() => setIsOpen(false)} />
      <BusyOverlay isVisible={removal.isPending} label={t("activity.detail.removing")} />
    </>
  );
};
