import type { OpportunitySnapshot } from "@ringnote/domains/crm/opportunity";
import type { ReactElement } from "react";
import { Avatar } from "../../components/Avatar";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/Row";
import { useOpenInCrm } from "../../hooks/useOpenInCrm";
import { describeOpportunity } from "./describeOpportunity";

type OpportunityRowProps = { opportunity: OpportunitySnapshot };

export const OpportunityRow = ({ opportunity }: OpportunityRowProps): ReactElement => {
  const openInCrm = useOpenInCrm();
  return (
    <Row
      leading={<Avatar icon="briefcase-outline" size={36} />}
      title={opportunity.name}
      subtitle={describeOpportunity(opportunity)}
      subtitleLineCount={2}
      trailing={openInCrm && <Icon name="open-in-new" size={18} />}
      onPress={openInCrm ? () => openInCrm(opportunity.id) : undefined}
    />
  );
};
