import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { Avatar } from "../../components/Avatar";
import { Footnote } from "../../components/Footnote";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { SectionTitle } from "../../components/SectionTitle";
import { SkeletonRows } from "../../components/Skeleton";
import { useTeamMembers } from "../../hooks/useTeamMembers";
import { ChatLinkBadge } from "../../components/connections/ChatLinkBadge";

export const SlackMemberList = (): ReactElement => {
  const navigation = useNavigation();
  const members = useTeamMembers();
  if (!members) return <SkeletonRows rowCount={3} />;

  const linkedCount = members.filter(({ chatUserId }) => chatUserId !== null).length;
  return (
    <>
      <SectionTitle title={t("chat.linkedCount", { linkedCount, count: members.length })} />
      <RowGroup>
        {members.map((member) => (
          <Row
            key={member.id}
            leading={<Avatar name={member.displayName} />}
            title={member.displayName}
            subtitle={member.email}
            badge={<ChatLinkBadge member={member} />}
            onPress={() => navigation.navigate("SlackUser", { memberId: member.id })}
          />
        ))}
      </RowGroup>
      <Footnote text={t("chat.linkHint")} />
    </>
  );
};
