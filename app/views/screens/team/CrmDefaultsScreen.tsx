import {
  type CrmDefaults,
  MAX_DEFAULT_VALUE_LENGTH,
  NUMERIC_FIELD_TYPES,
  type RequiredCrmField,
} from "@ringnote/domains/crmConnection/crmDefaults";
import {
  getRequiredCrmFieldsOperation,
  saveCrmDefaultsOperation,
} from "@ringnote/domains/crmConnection/operations";
import { CRM_RECORD_TYPES } from "@ringnote/domains/crm/crmRecord";
import { getDeviceDate } from "@ringnote/domains/shared/localTime";
import { useState, type ReactElement } from "react";
import { useController, useForm, type Control } from "react-hook-form";
import { StyleSheet } from "react-native";
import { t } from "../../../i18n";
import { formatDate } from "../../../i18n/formatters";
import { AppText } from "../../components/AppText";
import { BottomSheet } from "../../components/BottomSheet";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { DayPicker } from "../../components/DayPicker";
import { EmptyState } from "../../components/EmptyState";
import { FormScaffold } from "../../components/FormScaffold";
import { FormTextField } from "../../components/FormTextField";
import { OptionSheet } from "../../components/OptionSheet";
import { QueryContent } from "../../components/QueryContent";
import { SelectField } from "../../components/SelectField";
import { SkeletonCards } from "../../components/Skeleton";
import { showErrorSnackbar, showSnackbar } from "../../components/Snackbar";
import { StackHeader } from "../../components/StackHeader";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useOperationMutation } from "../../hooks/useOperationMutation";
import { useOperationQuery } from "../../hooks/useOperationQuery";
import { SPACING } from "../../theme/metrics";

type DefaultFieldProps = {
  control: Control<CrmDefaults>;
  name: `${keyof CrmDefaults}.${string}`;
  crmField: RequiredCrmField;
};

const PicklistField = ({ control, name, crmField }: DefaultFieldProps): ReactElement => {
  const { field } = useController({ control, name });
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <SelectField
        label={crmField.label}
        value={crmField.options.find(({ value }) => value === field.value)?.label ?? null}
        placeholder={t("team.defaults.choose")}
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        isVisible={isChoosing}
        title={crmField.label}
        options={crmField.options}
        value={field.value}
        onChange={field.onChange}
        onDismiss={() => setIsChoosing(false)}
      />
    </>
  );
};

const DateField = ({ control, name, crmField }: DefaultFieldProps): ReactElement => {
  const { field } = useController({ control, name });
  const [isChoosing, setIsChoosing] = useState(false);
  const today = getDeviceDate(useCurrentTime());
  const selectDate = (date: string): void => {
    field.onChange(date);
    setIsChoosing(false);
  };
  return (
    <>
      <SelectField
        label={crmField.label}
        icon="calendar-outline"
        value={field.value ? formatDate(field.value) : null}
        placeholder={t("team.defaults.chooseDate")}
        onPress={() => setIsChoosing(true)}
      />
      <BottomSheet
        isVisible={isChoosing}
        title={crmField.label}
        onDismiss={() => setIsChoosing(false)}
      >
        <DayPicker date={field.value || today} onChange={selectDate} />
      </BottomSheet>
    </>
  );
};

const DefaultField = ({ crmField, ...fieldProps }: DefaultFieldProps): ReactElement => {
  if (crmField.options.length > 0) return <PicklistField crmField={crmField} {...fieldProps} />;
  if (crmField.type === "date") return <DateField crmField={crmField} {...fieldProps} />;
  return (
    <FormTextField
      {...fieldProps}
      label={crmField.label}
      inputMode={NUMERIC_FIELD_TYPES.includes(crmField.type) ? "decimal" : "text"}
      maxLength={MAX_DEFAULT_VALUE_LENGTH}
    />
  );
};

/** Gives each of `fields` a value, so that the form and the saved document have the same keys. */
const selectValues = (
  fields: RequiredCrmField[],
  values: Record<string, string>,
): Record<string, string> =>
  Object.fromEntries(fields.map(({ name }) => [name, values[name] ?? ""]));

export const CrmDefaultsScreen = (): ReactElement => {
  const requiredFields = useOperationQuery(getRequiredCrmFieldsOperation, {});
  const save = useOperationMutation(saveCrmDefaultsOperation, [getRequiredCrmFieldsOperation]);
  const { data } = requiredFields;
  const hasFields = data !== undefined && data.lead.length + data.contact.length > 0;
  const { control, handleSubmit, reset, formState } = useForm<CrmDefaults>({
    values: data && {
      lead: selectValues(data.lead, data.defaults.lead),
      contact: selectValues(data.contact, data.defaults.contact),
    },
  });

  const submitForm = handleSubmit((form) =>
    save.mutateAsync(form).then(() => {
      reset(form);
      showSnackbar(t("team.defaults.saved"));
    }, showErrorSnackbar),
  );

  return (
    <FormScaffold
      header={<StackHeader title={t("team.defaults.title")} />}
      hasUnsavedChanges={formState.isDirty}
      footer={
        hasFields && (
          <Button
            label={t("common.save")}
            isDisabled={!formState.isDirty}
            isLoading={save.isPending}
            onPress={submitForm}
          />
        )
      }
    >
      <QueryContent query={requiredFields} skeleton={<SkeletonCards cardCount={2} />}>
        {(fieldsByType) =>
          hasFields ? (
            <>
              <AppText color="onSurfaceVariant">{t("team.defaults.intro")}</AppText>
              {CRM_RECORD_TYPES.filter((type) => fieldsByType[type].length > 0).map((type) => (
                <Card key={type} title={t(`team.defaults.${type}`)} style={styles.card}>
                  {fieldsByType[type].map((crmField) => (
                    <DefaultField
                      key={crmField.name}
                      control={control}
                      name={`${type}.${crmField.name}`}
                      crmField={crmField}
                    />
                  ))}
                </Card>
              ))}
            </>
          ) : (
            <EmptyState
              icon="check-circle-outline"
              tone="success"
              title={t("team.defaults.emptyTitle")}
              message={t("team.defaults.emptyMessage")}
            />
          )
        }
      </QueryContent>
    </FormScaffold>
  );
};

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
