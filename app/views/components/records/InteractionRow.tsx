import { useNavigation } from "@react-navigation/native";
import { uniq } from "es-toolkit/array/uniq";
import type { CountryCode } from "libphonenumber-js";
import { memo, type ReactElement } from "react";
import type { ActivityRow } from "../../../activity/activityTypes";
import { t } from "../../../i18n";
import { formatDay, formatTime } from "../../../i18n/formatters";
import {
  getDirectionLabel,
  getDurationLabel,
  getInteractionIcon,
  getPersonName,
  getRowStatus,
  getRowSubtitle,
  getRowTitle,
} from "../../helpers/describeRow";
import { AppText } from "../AppText";
import { Avatar } from "../Avatar";
import { Row } from "../Row";
import { StatusBadge } from "./StatusBadge";

type InteractionRowProps = {
  row: ActivityRow;
  region: CountryCode;
  /** Shows the day in place of the time, for a list without day groups. */
  showsDay?: boolean;
};

/** Memoized: a row object keeps its identity until its content changes. */
export const InteractionRow = memo(
  ({ row, region, showsDay = false }: InteractionRowProps): ReactElement => {
    const navigation = useNavigation();
    const title = getRowTitle(row, region);
    const subtitle = getRowSubtitle(row);
    const duration = getDurationLabel(row);
    const status = getRowStatus(row);
    const time =
      showsDay || row.meeting?.allDay ? formatDay(row.startedAt) : formatTime(row.startedAt);
    const spokenParts = [
      title,
      t(`activity.kinds.${row.kind}`),
      getDirectionLabel(row.kind, row.direction),
      subtitle,
      duration,
      time,
      t(`activity.statuses.${status}`),
    ];
    return (
      <Row
        title={title}
        subtitle={subtitle}
        subtitleSuffix={duration}
        accessibilityLabel={uniq(spokenParts).filter(Boolean).join(", ")}
        testID="interaction-row"
        leading={
          <Avatar
            name={getPersonName(row)}
            cornerIcon={getInteractionIcon(row.kind, row.direction)}
            cornerIconColor={row.direction === "missed" ? "error" : undefined}
          />
        }
        trailing={
          <>
            <AppText variant="caption">{time}</AppText>
            <StatusBadge status={status} />
          </>
        }
        onPress={() => navigation.navigate("InteractionDetail", { interactionId: row.id })}
      />
    );
  },
);
