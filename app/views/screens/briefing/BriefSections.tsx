import { useNavigation } from "@react-navigation/native";
import type { Brief, BriefAttendee } from "@ringnote/domains/briefings/brief";
import { joinDetails } from "@ringnote/domains/shared/joinDetails";
import type { ReactElement, ReactNode } from "react";
import { t } from "../../../i18n";
import { AppText } from "../../components/AppText";
import { Avatar } from "../../components/Avatar";
import { Card } from "../../components/Card";
import { HistoryRow } from "../../components/records/HistoryRow";
import { OpportunityRow } from "../../components/records/OpportunityRow";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { SectionTitle } from "../../components/SectionTitle";
import { BriefAlertRow } from "./BriefAlertRow";
import { formatLastInteraction } from "./formatMeeting";

type AttendeeRowProps = { attendee: BriefAttendee; isLookedUp: boolean; now: number };

const AttendeeRow = ({ attendee, isLookedUp, now }: AttendeeRowProps): ReactElement => {
  const navigation = useNavigation();
  const { name, email, recordId, record } = attendee;
  if (!recordId) {
    return (
      <Row
        leading={<Avatar name={name} size={36} tone="neutral" />}
        title={name}
        subtitle={joinDetails(isLookedUp && t("records.notInCrm"), name !== email && email)}
      />
    );
  }
  return (
    <Row
      leading={<Avatar name={name} size={36} />}
      title={name}
      subtitle={joinDetails(
        record?.type === "lead" && t("briefing.badges.lead"),
        record ? (record.title ?? record.company) : email,
        formatLastInteraction(attendee, now),
      )}
      subtitleLineCount={2}
      onPress={() => navigation.navigate("Record", { recordId })}
    />
  );
};

type SectionProps = { title: string; emptyText?: string; children: ReactNode[] };

/** Without `emptyText`, a section that has no rows is left out. */
const Section = ({ title, emptyText, children }: SectionProps): ReactElement | null => {
  if (children.length === 0 && !emptyText) return null;
  return (
    <>
      <SectionTitle title={title} />
      {children.length > 0 ? (
        <RowGroup>{children}</RowGroup>
      ) : (
        <Card>
          <AppText color="onSurfaceVariant">{emptyText}</AppText>
        </Card>
      )}
    </>
  );
};

export const BriefSections = ({ brief, now }: { brief: Brief; now: number }): ReactElement => {
  const hasRecords = brief.attendees.some(({ record }) => record);
  const hasContacts = brief.attendees.some(({ record }) => record?.type === "contact");
  return (
    <>
      <Section title={t("briefing.brief.attendees")}>
        {brief.attendees.map((attendee) => (
          <AttendeeRow
            key={`${attendee.recordId}:${attendee.email}`}
            attendee={attendee}
            isLookedUp={brief.meeting.matchState !== "unresolved"}
            now={now}
          />
        ))}
      </Section>
      <Section title={t("briefing.brief.alerts")}>
        {brief.alerts.map((alert) => (
          <BriefAlertRow key={alert.id} alert={alert} now={now} />
        ))}
      </Section>
      <Section
        title={t("briefing.brief.opportunities")}
        emptyText={hasContacts ? t("briefing.brief.noOpportunities") : undefined}
      >
        {brief.opportunities.map((opportunity) => (
          <OpportunityRow key={opportunity.id} opportunity={opportunity} />
        ))}
      </Section>
      <Section
        title={t("briefing.brief.history")}
        emptyText={hasRecords ? t("briefing.brief.noHistory") : undefined}
      >
        {brief.history.map((entry) => (
          <HistoryRow key={entry.id} entry={entry} />
        ))}
      </Section>
    </>
  );
};
