import { foldSearchText } from "@ringnote/domains/shared/searchText";
import { joinDetails } from "@ringnote/domains/shared/joinDetails";
import { useState, type ReactElement } from "react";
import { t } from "../../i18n";
import { EmptyState } from "./EmptyState";
import { Icon } from "./Icon";
import { ListScaffold } from "./ListScaffold";
import type { Option } from "./option";
import { Row } from "./Row";
import { RowGroupItem } from "./RowGroup";
import { SearchField } from "./SearchField";
import { StackHeader } from "./StackHeader";

type OptionListProps<Value> = {
  title: string;
  searchLabel: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Replaces the no-results state while `options` has not loaded. */
  fallback?: ReactElement | null;
};

/** A screen that picks one of many options by search. The selected option is listed first. */
export const OptionList = <Value extends string | null>({
  title,
  searchLabel,
  options,
  value,
  onChange,
  fallback,
}: OptionListProps<Value>): ReactElement => {
  const [searchText, setSearchText] = useState("");
  const foldedText = foldSearchText(searchText);
  const matches = options.filter(({ label, description = "", keywords = [] }) =>
    foldSearchText([label, description, ...keywords].join(" ")).includes(foldedText),
  );
  const rows = [
    ...matches.filter((option) => option.value === value),
    ...matches.filter((option) => option.value !== value),
  ];

  return (
    <ListScaffold
      header={
        <StackHeader title={title}>
          <SearchField
            label={searchLabel}
            placeholder={searchLabel}
            isLabelHidden
            value={searchText}
            onChangeText={setSearchText}
          />
        </StackHeader>
      }
      data={rows}
      keyExtractor={(option) => String(option.value)}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
          <Row
            title={item.label}
            subtitle={item.description}
            subtitleLineCount={2}
            accessibilityLabel={joinDetails(
              item.label,
              item.description,
              item.value === value && t("common.selected"),
            )}
            trailing={item.value === value && <Icon name="check" color="primary" />}
            onPress={() => onChange(item.value)}
          />
        </RowGroupItem>
      )}
      ListEmptyComponent={
        fallback ?? (
          <EmptyState
            icon="magnify"
            tone="neutral"
            title={t("common.noResults.title")}
            message={t("common.noResults.message")}
          />
        )
      }
    />
  );
};
