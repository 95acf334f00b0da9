import {
  listUntrackedNamesOperation,
  saveCompetitorOperation,
} from "@ringnote/domains/competitors/operations";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { AppText } from "../../components/AppText";
import { Avatar } from "../../components/Avatar";
import { DetailScaffold } from "../../components/DetailScaffold";
import { EmptyState } from "../../components/EmptyState";
import { FloatingButton } from "../../components/FloatingButton";
import { OfflineState } from "../../components/OfflineState";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { SectionTitle } from "../../components/SectionTitle";
import { SkeletonRows } from "../../components/Skeleton";
import { showErrorSnackbar, showSnackbar } from "../../components/Snackbar";
import { StackHeader } from "../../components/StackHeader";
import { TextButton } from "../../components/TextButton";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useOperationMutation } from "../../hooks/useOperationMutation";
import { useOperationQuery } from "../../hooks/useOperationQuery";
import type { RootScreenProps } from "../../navigation/types";
import { CompetitorBanner } from "./CompetitorBanner";
import { COUNT_OPERATIONS } from "../../helpers/countOperations";
import { useCompetitorSettings } from "../../hooks/useCompetitorSettings";

const UntrackedNames = (): ReactElement | null => {
  const { data: names = [] } = useOperationQuery(listUntrackedNamesOperation, {});
  const { mutateAsync, isPending } = useOperationMutation(
    saveCompetitorOperation,
    COUNT_OPERATIONS,
  );
  if (names.length === 0) return null;

  const trackName = (name: string): void =>
    void mutateAsync({ id: null, name, aliases: [] }).then(
      () => showSnackbar(t("competitors.form.saved", { name })),
      showErrorSnackbar,
    );

  return (
    <>
      <SectionTitle title={t("competitors.tracked.suggested")} />
      <RowGroup>
        {names.map(({ id, name, count }) => (
          <Row
            key={id}
            leading={<Avatar name={name} tone="neutral" />}
            title={name}
            subtitle={t("competitors.tracked.suggestedCount", { count })}
            trailing={
              <TextButton
                label={t("competitors.tracked.track")}
                accessibilityLabel={t("competitors.tracked.trackLabel", { name })}
                isDisabled={isPending}
                onPress={() => trackName(name)}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
};

export const TrackedCompetitorsScreen = ({
  navigation,
}: RootScreenProps<"TrackedCompetitors">): ReactElement => {
  const competitors = useCompetitorSettings()?.competitors;
  const isOffline = useIsOffline();
  const openForm = (competitorId?: string): void =>
    navigation.navigate("CompetitorForm", competitorId ? { competitorId } : undefined);

  const renderCompetitors = (): ReactElement => {
    if (!competitors && isOffline) return <OfflineState message={t("common.offline.notLoaded")} />;
    if (!competitors) return <SkeletonRows rowCount={3} />;
    if (competitors.length === 0) {
      return (
        <EmptyState
          icon="sword-cross"
          tone="tertiary"
          title={t("competitors.empty.untrackedTitle")}
          message={t("competitors.empty.untrackedAdmin")}
        />
      );
    }
    return (
      <>
        <AppText variant="secondary">{t("competitors.tracked.intro")}</AppText>
        <RowGroup>
          {competitors.map(({ id, name, aliases }) => (
            <Row
              key={id}
              leading={<Avatar name={name} tone="tertiary" />}
              title={name}
              subtitle={
                aliases.length === 0
                  ? t("competitors.tracked.noAliases")
                  : t("competitors.tracked.aliases", { aliases: aliases.join(", ") })
              }
              onPress={() => openForm(id)}
            />
          ))}
        </RowGroup>
      </>
    );
  };

  return (
    <DetailScaffold
      header={<StackHeader title={t("competitors.tracked.title")} />}
      floatingButton={
        <FloatingButton
          icon="plus"
          label={t("competitors.tracked.add")}
          onPress={() => openForm()}
        />
      }
    >
      {competitors && <CompetitorBanner />}
      {renderCompetitors()}
      <UntrackedNames />
    </DetailScaffold>
  );
};
