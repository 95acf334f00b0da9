import { useNavigation } from "@react-navigation/native";
import { CONNECTION_SERVICES } from "@ringnote/domains/connections/connection";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { Avatar } from "../../components/Avatar";
import { Badge } from "../../components/Badge";
import { ConnectionRow } from "../../components/connections/ConnectionRow";
import { DetailScaffold } from "../../components/DetailScaffold";
import { OfflineBanner } from "../../components/OfflineBanner";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { SectionTitle } from "../../components/SectionTitle";
import { TabHeader } from "../../components/TabHeader";
import { useConnections } from "../../hooks/useConnections";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useMembership } from "../../hooks/useSession";
import { useSuggestionsBadge } from "../../hooks/useSuggestions";
import { CrmStatusRow } from "../../components/connections/CrmStatusRow";
import { RoleBadge } from "../../components/RoleBadge";

export const MoreScreen = (): ReactElement => {
  const navigation = useNavigation();
  const { member, workspace } = useMembership();
  const connections = useConnections();
  const suggestionBadge = useSuggestionsBadge();
  const isOffline = useIsOffline();
  const isAdmin = member.role === "admin";
  const openConnections = (): void => navigation.navigate("Connections");

  return (
    <DetailScaffold header={<TabHeader title={t("common.tabs.More")} subtitle={workspace.name} />}>
      {isOffline && <OfflineBanner />}
      <RowGroup>
        <Row
          leading={<Avatar name={member.displayName} />}
          title={member.displayName}
          subtitle={member.email}
          trailing={<RoleBadge role={member.role} />}
        />
      </RowGroup>

      <RowGroup>
        <Row
          icon="account-plus-outline"
          title={t("settings.more.suggestions")}
          subtitle={t("settings.more.suggestionsDetail")}
          badge={
            suggestionBadge && (
              <Badge
                tone="primary"
                label={t("settings.more.suggestionCount", { total: suggestionBadge })}
              />
            )
          }
          onPress={() => navigation.navigate("Suggestions")}
        />
        {isAdmin && (
          <Row
            icon="account-group-outline"
            title={t("team.title")}
            subtitle={t("settings.more.teamDetail")}
            onPress={() => navigation.navigate("Team")}
          />
        )}
        <Row
          icon="cog-outline"
          title={t("settings.title")}
          subtitle={t("settings.more.settingsDetail")}
          onPress={() => navigation.navigate("Settings")}
        />
      </RowGroup>

      <SectionTitle title={t("connections.title")} />
      <RowGroup>
        <CrmStatusRow
          onPress={isAdmin ? () => navigation.navigate("Salesforce") : openConnections}
        />
        {connections &&
          CONNECTION_SERVICES.map((service) => (
            <ConnectionRow
              key={service}
              service={service}
              connection={connections.find((connection) => connection.service === service)}
              onPress={openConnections}
            />
          ))}
      </RowGroup>
    </DetailScaffold>
  );
};
