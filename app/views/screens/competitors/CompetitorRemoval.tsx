import type { TrackedCompetitor } from "@ringnote/domains/competitors/competitor";
import {
  mergeCompetitorsOperation,
  removeCompetitorOperation,
} from "@ringnote/domains/competitors/operations";
import { useState, type ReactElement } from "react";
import { t } from "../../../i18n";
import { BusyOverlay } from "../../components/BusyOverlay";
import { confirmAction } from "../../components/ConfirmDialog";
import { OptionSheet } from "../../components/OptionSheet";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { showErrorSnackbar } from "../../components/Snackbar";
import { useOperationMutation } from "../../hooks/useOperationMutation";
import { COUNT_OPERATIONS } from "../../helpers/countOperations";

type CompetitorRemovalProps = {
  competitor: TrackedCompetitor;
  others: TrackedCompetitor[];
  /** Receives the confirmation to show. */
  onRemoved: (message: string) => void;
};

/** The two ways in which a competitor leaves the list: a merge, and no longer tracking it. */
export const CompetitorRemoval = ({
  competitor: { id, name },
  others,
  onRemoved,
}: CompetitorRemovalProps): ReactElement => {
  const [isChoosingTarget, setIsChoosingTarget] = useState(false);
  const mergeMutation = useOperationMutation(mergeCompetitorsOperation, COUNT_OPERATIONS);
  const removeMutation = useOperationMutation(removeCompetitorOperation, COUNT_OPERATIONS);

  const mergeInto = async (targetId: string): Promise<void> => {
    const names = { name, targetName: others.find((other) => other.id === targetId)?.name };
    const isConfirmed = await confirmAction({
      title: t("competitors.form.mergeTitle", names),
      message: t("competitors.form.mergeMessage", names),
      confirmLabel: t("competitors.form.mergeConfirm"),
    });
    if (!isConfirmed) return;
    await mergeMutation.mutateAsync({ sourceId: id, targetId });
    onRemoved(t("competitors.form.merged", names));
  };

  const stopTracking = async (): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: t("competitors.form.removeTitle", { name }),
      message: t("competitors.form.removeMessage"),
      confirmLabel: t("competitors.form.remove"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeMutation.mutateAsync({ id });
    onRemoved(t("competitors.form.removed", { name }));
  };

  return (
    <>
      <RowGroup>
        {others.length > 0 && (
          <Row
            icon="call-merge"
            title={t("competitors.form.merge")}
            subtitle={t("competitors.form.mergeHint")}
            onPress={() => setIsChoosingTarget(true)}
          />
        )}
        <Row
          isDestructive
          icon="trash-can-outline"
          title={t("competitors.form.remove")}
          onPress={() => void stopTracking().catch(showErrorSnackbar)}
        />
      </RowGroup>
      <OptionSheet
        isVisible={isChoosingTarget}
        title={t("competitors.form.mergeSheet", { name })}
        options={others.map((other) => ({ value: other.id, label: other.name }))}
        value={undefined}
        onChange={(targetId) => void mergeInto(targetId).catch(showErrorSnackbar)}
        onDismiss={() => setIsChoosingTarget(false)}
      />
      <BusyOverlay
        label={t("competitors.form.busy")}
        isVisible={mergeMutation.isPending || removeMutation.isPending}
      />
    </>
  );
};
