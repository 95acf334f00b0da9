import type { ReactElement } from "react";
import { t } from "../../i18n";
import { IconButton } from "./IconButton";
import { TextField, type TextFieldProps } from "./TextField";

type SearchFieldProps = TextFieldProps & { value: string; onChangeText: (text: string) => void };

export const SearchField = (fieldProps: SearchFieldProps): ReactElement => (
  <TextField
    icon="magnify"
    autoCapitalize="none"
    autoComplete="off"
    autoCorrect={false}
    enterKeyHint="search"
    trailing={
      fieldProps.value !== "" && (
        <IconButton
          icon="close"
          color="onSurfaceVariant"
          label={t("common.clear")}
          onPress={() => fieldProps.onChangeText("")}
        />
      )
    }
    {...fieldProps}
  />
);
