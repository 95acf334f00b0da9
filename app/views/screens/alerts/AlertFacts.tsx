import { useNavigation } from "@react-navigation/native";
import type { Alert } from "@ringnote/domains/alerts/alert";
import { getAlertStatus } from "@ringnote/domains/alerts/alertStatus";
import { findCompetitor } from "@ringnote/domains/competitors/competitor";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { formatDate, formatDayAndTime } from "../../../i18n/formatters";
import { Avatar } from "../../components/Avatar";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { SectionTitle } from "../../components/SectionTitle";
import { useOpenInCrm } from "../../hooks/useOpenInCrm";
import { useCompetitorSettings } from "../../hooks/useCompetitorSettings";
import { describeStatus } from "../../helpers/alertText";
import { useOwnerName } from "./useOwnerName";

type AlertFactsProps = { alert: Alert; now: number };

/** The screens that an alert leads to. */
export const AlertLinks = ({ alert, now }: AlertFactsProps): ReactElement | null => {
  const navigation = useNavigation();
  const competitors = useCompetitorSettings()?.competitors ?? [];
  const competitor = findCompetitor(competitors, alert.competitor ?? "");
  const openInCrm = useOpenInCrm();
  const { interactionId, recordId, recordName, opportunityId } = alert;
  if (!interactionId && !recordId && !(opportunityId && openInCrm)) return null;

  return (
    <RowGroup>
      {interactionId && (
        <Row
          leading={<Avatar icon="message-text-outline" tone="primary" />}
          title={t("alerts.detail.source")}
          titleLineCount={2}
          subtitle={formatDayAndTime(alert.createdAt, now)}
          onPress={() => navigation.navigate("InteractionDetail", { interactionId })}
        />
      )}
      {recordId && recordName && (
        <Row
          leading={<Avatar name={recordName} />}
          title={recordName}
          subtitle={alert.company}
          onPress={() => navigation.navigate("Record", { recordId })}
        />
      )}
      {opportunityId && openInCrm && (
        <Row
          leading={<Avatar icon="briefcase-outline" />}
          title={alert.opportunityName ?? t("activity.detail.opportunity")}
          subtitle={t("alerts.detail.openInCrm")}
          trailing={<Icon name="open-in-new" size={18} />}
          onPress={() => openInCrm(opportunityId)}
        />
      )}
      {competitor && (
        <Row
          leading={<Avatar icon="sword-cross" tone="tertiary" />}
          title={competitor.name}
          subtitle={t("alerts.detail.competitorHint")}
          onPress={() => navigation.navigate("CompetitorDetail", { competitorId: competitor.id })}
        />
      )}
    </RowGroup>
  );
};

export const AlertFacts = ({ alert, now }: AlertFactsProps): ReactElement => {
  const ownerName = useOwnerName(alert);
  const ownerStatus = describeStatus(getAlertStatus(alert, null, alert.memberId, now));
  const { risk } = alert;
  const confidence = t("alerts.detail.percentage", { value: Math.round(alert.confidence * 100) });
  const facts = [
    [t("alerts.detail.account"), risk && alert.company],
    [t("alerts.detail.stage"), risk?.stage],
    [t("alerts.detail.closeDate"), risk && formatDate(risk.closeDate, now)],
    [t("alerts.detail.inactiveSince"), risk && formatDate(risk.inactiveSince, now)],
    [t("alerts.detail.confidence"), risk ? null : confidence],
    [t("alerts.detail.owner"), ownerName],
    [t("alerts.detail.ownerStatus"), ownerName && (ownerStatus ?? t("alerts.detail.ownerOpen"))],
  ] as const;

  return (
    <>
      <SectionTitle title={t("alerts.detail.details")} />
      <RowGroup>
        {facts.map(([title, value]) =>
          value ? <Row key={title} title={title} value={value} /> : null,
        )}
      </RowGroup>
    </>
  );
};
