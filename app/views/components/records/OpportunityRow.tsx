import type { OpportunitySnapshot } from "@ringnote/domains/crm/opportunity";
import type { ReactElement } from "react";
import { describeOpportunity } from "../../helpers/describeOpportunity";
import { useOpenInCrm } from "../../hooks/useOpenInCrm";
import { Avatar } from "../Avatar";
import { Icon } from "../Icon";
import { Row } from "../Row";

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
