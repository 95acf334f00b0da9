import { disconnectChatOperation, getChatStatusOperation } from "@ringnote/domains/chat/operations";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { BusyOverlay } from "../../components/BusyOverlay";
import { Button } from "../../components/Button";
import { confirmAction } from "../../components/ConfirmDialog";
import { DetailScaffold } from "../../components/DetailScaffold";
import { EmptyState } from "../../components/EmptyState";
import { Footnote } from "../../components/Footnote";
import { OfflineBanner } from "../../components/OfflineBanner";
import { QueryContent } from "../../components/QueryContent";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { SectionTitle } from "../../components/SectionTitle";
import { SkeletonRows } from "../../components/Skeleton";
import { showErrorSnackbar, showSnackbar } from "../../components/Snackbar";
import { StackHeader } from "../../components/StackHeader";
import { useAuthorization } from "../../hooks/useAuthorization";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useOperationMutation } from "../../hooks/useOperationMutation";
import { useOperationQuery } from "../../hooks/useOperationQuery";
import { useMembership } from "../../hooks/useSession";
import { ConsentFeedback } from "../../components/ConsentFeedback";
import { SlackMemberList } from "./SlackMemberList";
import { SlackStatusRow } from "../../components/connections/SlackStatusRow";

const COMMANDS = [
  { name: "add", icon: "account-plus-outline" },
  { name: "brief", icon: "calendar-account-outline" },
  { name: "report", icon: "chart-box-outline" },
  { name: "competitors", icon: "sword-cross" },
] as const;

const CommandList = (): ReactElement => (
  <>
    <SectionTitle title={t("chat.commandsTitle")} />
    <RowGroup>
      {COMMANDS.map(({ name, icon }) => (
        <Row
          key={name}
          icon={icon}
          title={t(`chat.commands.${name}`)}
          subtitle={t(`chat.commands.${name}Detail`)}
        />
      ))}
    </RowGroup>
  </>
);

export const SlackScreen = (): ReactElement => {
  const { chatConnected } = useMembership().workspace;
  const isOffline = useIsOffline();
  const status = useOperationQuery(getChatStatusOperation, {});
  const authorization = useAuthorization();
  const disconnection = useOperationMutation(disconnectChatOperation, [getChatStatusOperation]);

  const disconnectChat = async (): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: t("chat.disconnectTitle"),
      message: t("chat.disconnectMessage"),
      confirmLabel: t("chat.disconnectConfirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await disconnection
      .mutateAsync({})
      .then(() => showSnackbar(t("chat.disconnected")), showErrorSnackbar);
  };

  const connectedContent = (
    <>
      <SlackMemberList />
      <CommandList />
      <RowGroup>
        <Row
          icon="link-variant-off"
          title={t("chat.disconnect")}
          isDestructive
          onPress={disconnectChat}
        />
      </RowGroup>
    </>
  );

  const disconnectedContent = (
    <QueryContent query={status} skeleton={<SkeletonRows rowCount={4} />}>
      {({ isConfigured }) =>
        isConfigured ? (
          <>
            <CommandList />
            <Button
              label={t("chat.connect")}
              icon="slack"
              onPress={() => authorization.mutate({ provider: "slack" })}
            />
            <Footnote text={t("chat.connectHint")} />
          </>
        ) : (
          <EmptyState
            icon="power-plug-off-outline"
            tone="neutral"
            title={t("chat.unavailableTitle")}
            message={t("chat.unavailableMessage")}
          />
        )
      }
    </QueryContent>
  );

  return (
    <DetailScaffold header={<StackHeader title={t("chat.title")} />} onRefresh={status.refetch}>
      {isOffline && <OfflineBanner message={t("team.offline")} />}
      <ConsentFeedback authorization={authorization} />
      <RowGroup>
        <SlackStatusRow />
      </RowGroup>
      {chatConnected ? connectedContent : disconnectedContent}
      <BusyOverlay isVisible={disconnection.isPending} label={t("chat.disconnecting")} />
    </DetailScaffold>
  );
};
