import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { FigureCard } from "./FigureCard";
import { getMaxBarValue, MemberActivityRow } from "./MemberActivityRow";
import { MAX_RANKED_COUNT, type ReportCardProps } from "./reportCard";

type MembersCardProps = ReportCardProps & { openMembers: () => void };

export const MembersCard = ({ report, openRows, openMembers }: MembersCardProps): ReactElement => {
  const maxBarValue = getMaxBarValue(report);
  return (
    <FigureCard
      title={t("reports.members.title")}
      definition={t("reports.members.definition")}
      emptyMessage={report.activity.count === 0 && t("reports.members.empty")}
      onSeeAll={openMembers}
    >
      {report.activity.members.slice(0, MAX_RANKED_COUNT).map((member) => (
        <MemberActivityRow
          key={member.memberId}
          report={report}
          member={member}
          maxBarValue={maxBarValue}
          onPress={() =>
            openRows({ list: "activities", memberId: member.memberId, title: member.displayName })
          }
        />
      ))}
    </FigureCard>
  );
};
