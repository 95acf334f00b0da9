import { toRecordReference, type CrmRecord } from "@ringnote/domains/crm/crmRecord";
import { MAX_SEARCH_TEXT_LENGTH } from "@ringnote/domains/crm/operations";
import { useState, type ReactElement } from "react";
import { t } from "../../../i18n";
import { getErrorMessage } from "../../../i18n/getErrorMessage";
import { Banner } from "../../components/Banner";
import { DetailScaffold } from "../../components/DetailScaffold";
import { EmptyState } from "../../components/EmptyState";
import { IconButton } from "../../components/IconButton";
import { OfflineBanner } from "../../components/OfflineBanner";
import { InteractionRow } from "../../components/records/InteractionRow";
import { RecordRow } from "../../components/records/RecordRow";
import { RowGroup } from "../../components/RowGroup";
import { SearchField } from "../../components/SearchField";
import { SectionTitle } from "../../components/SectionTitle";
import { SkeletonRows } from "../../components/Skeleton";
import { StackHeader } from "../../components/StackHeader";
import { tryLocalWrite } from "../../helpers/tryLocalWrite";
import { useMatchToRecord } from "../../hooks/useMatchToRecord";
import { useRecordSearch } from "../../hooks/useRecordSearch";
import { useRuntime } from "../../hooks/useRuntime";
import { useMembership } from "../../hooks/useSession";
import type { RootScreenProps } from "../../navigation/types";
import { OlderActivityButton } from "./OlderActivityButton";
import { useActivitySearch } from "./useActivitySearch";

/** Bounds the rows on the screen, which is not virtualized. More text narrows the search. */
const MAX_RECORD_COUNT = 25;

export const RecordSearchScreen = ({
  navigation,
  route,
}: RootScreenProps<"RecordSearch">): ReactElement => {
  const interactionId = route.params?.interactionId;
  const { activity } = useRuntime();
  const { region } = useMembership().member;
  const matchToRecord = useMatchToRecord();
  const [text, setText] = useState("");
  const { records, isSearching, isCacheOnly, error, retry } = useRecordSearch(text);
  const activitySearch = useActivitySearch(interactionId ? "" : text);
  const { rows, hasOlderRows } = activitySearch;
  const hasText = text.trim() !== "";
  const isEmpty = records.length === 0 && rows.length === 0 && !isSearching;

  const selectRecord = async (record: CrmRecord): Promise<void> => {
    await tryLocalWrite(activity.cacheRecord(record));
    if (!interactionId) navigation.navigate("Record", { recordId: record.id });
    else if (await matchToRecord(interactionId, toRecordReference(record))) {
      navigation.popTo("InteractionDetail", { interactionId });
    }
  };

  const createAction = {
    label: t("activity.detail.createRecord"),
    onPress: () =>
      navigation.navigate("NewRecord", { interactionId, searchText: isEmpty ? text : undefined }),
  };

  return (
    <DetailScaffold
      header={
        <StackHeader
          title={t(interactionId ? "records.search.matchTitle" : "records.search.title")}
          action={<IconButton icon="account-plus-outline" {...createAction} />}
        >
          <SearchField
            label={t("records.search.label")}
            isLabelHidden
            placeholder={t("records.search.placeholder")}
            autoFocus
            maxLength={MAX_SEARCH_TEXT_LENGTH}
            value={text}
            onChangeText={setText}
          />
        </StackHeader>
      }
    >
      {error && (
        <Banner
          tone="warning"
          icon="cloud-alert-outline"
          title={t("records.search.failedTitle")}
          message={getErrorMessage(error)}
          action={{ label: t("common.retry"), onPress: retry }}
        />
      )}
      {isCacheOnly && !error && <OfflineBanner message={t("records.search.cacheOnly")} />}
      {records.length > 0 && (
        <>
          <SectionTitle title={t(hasText ? "records.search.records" : "records.search.recent")} />
          <RowGroup>
            {records.slice(0, MAX_RECORD_COUNT).map((record) => (
              <RecordRow key={record.id} record={record} onPress={() => selectRecord(record)} />
            ))}
          </RowGroup>
        </>
      )}
      {records.length === 0 && isSearching && <SkeletonRows rowCount={3} />}
      {rows.length > 0 && (
        <>
          <SectionTitle title={t("records.search.activity")} />
          <RowGroup>
            {rows.map((row) => (
              <InteractionRow key={row.id} row={row} region={region} showsDay />
            ))}
          </RowGroup>
        </>
      )}
      {isEmpty && hasText && (
        <EmptyState
          icon="account-question-outline"
          tone="neutral"
          title={t("records.search.noResults", { text: text.trim() })}
          message={t(
            isCacheOnly ? "records.search.noResultsCacheOnly" : "records.search.noResultsMessage",
          )}
          action={isCacheOnly ? undefined : createAction}
        />
      )}
      {hasText && hasOlderRows && !interactionId && <OlderActivityButton search={activitySearch} />}
      {isEmpty && !hasText && (
        <EmptyState
          icon="account-search-outline"
          title={t("records.search.promptTitle")}
          message={t("records.search.promptMessage")}
        />
      )}
    </DetailScaffold>
  );
};
