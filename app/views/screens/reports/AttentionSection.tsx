import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { formatNumber } from "../../../i18n/formatters";
import { Avatar } from "../../components/Avatar";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { SectionTitle } from "../../components/SectionTitle";
import { useMembership } from "../../hooks/useSession";
import type { ReportCardProps } from "./reportCard";

const MAX_NAMED_MEMBER_COUNT = 3;
const ICON_SIZE = 36;

type Props = ReportCardProps & { openMembers: () => void };

export const AttentionSection = ({ report, openRows, openMembers }: Props): ReactElement => {
  const { member } = useMembership();
  const { waitingCount, newLeadCount, slowMembers } = report.attention;
  const unnamedCount = slowMembers.length - MAX_NAMED_MEMBER_COUNT;
  const slowIcon = <Avatar icon="trending-down" tone="neutral" size={ICON_SIZE} />;

  return (
    <>
      <SectionTitle title={t("reports.attention.title")} />
      <RowGroup>
        {waitingCount > 0 && (
          <Row
            leading={<Avatar icon="reply-outline" tone="error" size={ICON_SIZE} />}
            title={t("reports.attention.waiting", { count: waitingCount })}
            subtitle={t("reports.attention.waitingDetail")}
            onPress={() => openRows({ list: "waiting" })}
          />
        )}
        {newLeadCount > 0 && (
          <Row
            leading={<Avatar icon="account-clock-outline" tone="warning" size={ICON_SIZE} />}
            title={t("reports.attention.newLeads", { count: newLeadCount })}
            subtitle={t("reports.attention.newLeadsDetail")}
            onPress={() => openRows({ list: "newLeads" })}
          />
        )}
        {slowMembers
          .slice(0, MAX_NAMED_MEMBER_COUNT)
          .map(({ memberId, displayName, weekCount, weeklyAverage }) => (
            <Row
              key={memberId}
              leading={slowIcon}
              title={
                memberId === member.id
                  ? t("reports.attention.slowSelf")
                  : t("reports.attention.slowMember", { name: displayName })
              }
              subtitle={t("reports.attention.slowDetail", {
                count: weekCount,
                average: formatNumber(Math.ceil(weeklyAverage)),
              })}
              onPress={() =>
                openRows({ list: "activities", periodDays: 30, memberId, title: displayName })
              }
            />
          ))}
        {unnamedCount > 0 && (
          <Row
            leading={slowIcon}
            title={t("reports.attention.moreSlowMembers", { count: unnamedCount })}
            onPress={openMembers}
          />
        )}
        {waitingCount + newLeadCount + slowMembers.length === 0 && (
          <Row
            leading={<Avatar icon="check" tone="success" size={ICON_SIZE} />}
            title={t("reports.attention.clear")}
            subtitle={t("reports.attention.clearDetail")}
            subtitleLineCount={0}
          />
        )}
      </RowGroup>
    </>
  );
};
