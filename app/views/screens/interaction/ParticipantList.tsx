import { useNavigation } from "@react-navigation/native";
import type { Participant } from "@ringnote/domains/interactions/details";
import { joinDetails } from "@ringnote/domains/shared/joinDetails";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { Avatar } from "../../components/Avatar";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { SectionTitle } from "../../components/SectionTitle";

export const ParticipantList = ({
  participants,
}: {
  participants: Participant[];
}): ReactElement => {
  const navigation = useNavigation();
  return (
    <>
      <SectionTitle title={t("activity.detail.people")} />
      <RowGroup>
        {participants.map(({ email, name, recordId }) => (
          <Row
            key={email}
            leading={<Avatar name={name} size={36} tone={recordId ? undefined : "neutral"} />}
            title={name ?? email}
            subtitle={joinDetails(!recordId && t("records.notInCrm"), name && email)}
            onPress={recordId ? () => navigation.navigate("Record", { recordId }) : undefined}
          />
        ))}
      </RowGroup>
    </>
  );
};
