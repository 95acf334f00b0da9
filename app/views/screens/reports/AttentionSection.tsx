import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { formatNumber } from "../../../i18n/formatters";
import { Avatar } from "../../components/Avatar";
import type { IconName } from "../../components/Icon";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { SectionTitle } from "../../components/SectionTitle";
import { useMembership } from "../../hooks/useSession";
import type { Tone } from "../../theme/colors";
import type { ReportCardProps } from "./reportCard";

const MAX_NAMED_MEMBER_COUNT = 3;

type AttentionRowProps = {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle?: string;
  onPress?: () => void;
};

const AttentionRow = ({ icon, tone, ...rowProps }: AttentionRowProps): ReactElement => (
  <Row
    leading={<Avatar icon={icon} tone={tone} size={36} />}
    titleLineCount={2}
    subtitleLineCount={0}
    {...rowProps}
  />
);

type AttentionSectionProps = ReportCardProps & { openMembers: () => void };

export const AttentionSection = ({
  report,
  openRows,
  openMembers,
}: AttentionSectionProps): ReactElement => {
  const { member } = useMembership();
  const { waitingCount, newLeadCount, slowMembers } = report.attention;
  const unnamedCount = slowMembers.length - MAX_NAMED_MEMBER_COUNT;

  return (
    <>
      <SectionTitle title={t("reports.attention.title")} />
      <RowGroup>
        {waitingCount > 0 && (
          <AttentionRow
            icon="reply-outline"
            tone="error"
            title={t("reports.attention.waiting", { count: waitingCount })}
            subtitle={t("reports.attention.waitingDetail")}
            onPress={() => openRows({ list: "waiting" })}
          />
        )}
        {newLeadCount > 0 && (
          <AttentionRow
            icon="account-clock-outline"
            tone="warning"
            title={t("reports.attention.newLeads", { count: newLeadCount })}
            subtitle={t("reports.attention.newLeadsDetail")}
            onPress={() => openRows({ list: "newLeads" })}
          />
        )}
        {slowMembers
          .slice(0, MAX_NAMED_MEMBER_COUNT)
          .map(({ memberId, displayName, weekCount, weeklyAverage }) => (
            <AttentionRow
              key={memberId}
              icon="trending-down"
              tone="neutral"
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
          <AttentionRow
            icon="trending-down"
            tone="neutral"
            title={t("reports.attention.moreSlowMembers", { count: unnamedCount })}
            onPress={openMembers}
          />
        )}
        {waitingCount + newLeadCount + slowMembers.length === 0 && (
          <AttentionRow
            icon="check"
            tone="success"
            title={t("reports.attention.clear")}
            subtitle={t("reports.attention.clearDetail")}
          />
        )}
      </RowGroup>
    </>
  );
};
