import { CONNECTION_SERVICES, type Connection } from "@ringnote/domains/connections/connection";
import {
  disconnectAccountOperation,
  syncNowOperation,
} from "@ringnote/domains/connections/operations";
import { useState, type ReactElement } from "react";
import { t } from "../../../i18n";
import { useAccountProviders } from "../../hooks/useAccountProviders";
import { useAuthorization } from "../../hooks/useAuthorization";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useRuntime } from "../../hooks/useRuntime";
import { ActionSheet, type SheetAction } from "../ActionSheet";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { confirmAction } from "../ConfirmDialog";
import { ConsentFeedback } from "../ConsentFeedback";
import { Footnote } from "../Footnote";
import { OfflineBanner } from "../OfflineBanner";
import { RowGroup } from "../RowGroup";
import { SkeletonRows } from "../Skeleton";
import { showErrorSnackbar, showSnackbar } from "../Snackbar";
import { ConnectionRow } from "./ConnectionRow";

type AccountConnectionsProps = {
  /** Undefined while loading. */
  connections: Connection[] | undefined;
};

/** The member's mailbox and calendar: their status, and the actions that connect and end them. */
export const AccountConnections = ({ connections }: AccountConnectionsProps): ReactElement => {
  const { callOperation } = useRuntime();
  const providers = useAccountProviders();
  const authorization = useAuthorization();
  const isOffline = useIsOffline();
  const [selected, setSelected] = useState<Connection | null>(null);

  if (!connections) {
    return isOffline ? (
      <OfflineBanner message={t("connections.offline")} />
    ) : (
      <SkeletonRows rowCount={2} />
    );
  }

  const syncNow = (): Promise<void> =>
    callOperation(syncNowOperation, {}).then(
      () => showSnackbar(t("connections.syncStarted")),
      showErrorSnackbar,
    );

  const disconnectService = async ({ service, accountEmail }: Connection): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: t(`connections.disconnectTitle.${service}`),
      message: t(`connections.disconnectMessage.${service}`, { account: accountEmail }),
      confirmLabel: t("connections.disconnect"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await callOperation(disconnectAccountOperation, { services: [service] }).catch(
      showErrorSnackbar,
    );
  };

  const listActions = (connection: Connection): SheetAction[] => [
    connection.status === "active"
      ? { icon: "sync", title: t("connections.syncNow"), onPress: syncNow }
      : {
          icon: "link-variant",
          title: t("connections.reconnect"),
          onPress: () => authorization.mutate({ provider: connection.provider }),
        },
    {
      icon: "link-variant-off",
      title: t("connections.disconnect"),
      isDestructive: true,
      onPress: () => disconnectService(connection),
    },
  ];

  const activeCount = connections.filter(({ status }) => status === "active").length;
  // The mailbox and the calendar share one grant, and so one account.
  const [firstConnection] = connections;
  return (
    <>
      <ConsentFeedback authorization={authorization} />
      {firstConnection && (
        <RowGroup>
          {CONNECTION_SERVICES.map((service) => {
            const connection = connections.find((candidate) => candidate.service === service);
            return (
              <ConnectionRow
                key={service}
                service={service}
                connection={connection}
                onPress={connection && (() => setSelected(connection))}
              />
            );
          })}
        </RowGroup>
      )}
      {firstConnection && (
        <Footnote text={t("connections.connectedAs", { account: firstConnection.accountEmail })} />
      )}
      {firstConnection && activeCount < CONNECTION_SERVICES.length && (
        <Button
          label={t(`connections.reconnectProvider.${firstConnection.provider}`)}
          icon={firstConnection.provider}
          variant="tonal"
          onPress={() => authorization.mutate({ provider: firstConnection.provider })}
        />
      )}
      {!firstConnection &&
        providers.map((provider) => (
          <Button
            key={provider}
            label={t(`connections.connect.${provider}`)}
            icon={provider}
            variant="secondary"
            onPress={() => authorization.mutate({ provider })}
          />
        ))}
      {!firstConnection && providers.length > 0 && <Footnote text={t("connections.readOnly")} />}
      {!firstConnection && providers.length === 0 && (
        <Banner
          tone="warning"
          icon="server-off"
          title={t("connections.noProviders")}
          message={t("connections.noProvidersMessage")}
        />
      )}
      <ActionSheet
        isVisible={selected !== null}
        title={selected ? t(`connections.services.${selected.service}`) : undefined}
        actions={selected ? listActions(selected) : []}
        onDismiss={() => setSelected(null)}
      />
    </>
  );
};
