import type { ReactElement } from "react";
import { t } from "../../../i18n";
import type { RowStatus } from "../../helpers/describeRow";
import type { Tone } from "../../theme/colors";
import { Badge } from "../Badge";
import type { IconName } from "../Icon";

const STATUS_STYLES: Record<RowStatus, { tone: Tone; icon?: IconName }> = {
  pending: { tone: "warning", icon: "clock-outline" },
  synced: { tone: "success", icon: "check" },
  failed: { tone: "error", icon: "alert-circle-outline" },
  ignored: { tone: "neutral" },
  unmatched: { tone: "neutral" },
};

export const StatusBadge = ({ status }: { status: RowStatus }): ReactElement => (
  <Badge label={t(`activity.statuses.${status}`)} {...STATUS_STYLES[status]} />
);
