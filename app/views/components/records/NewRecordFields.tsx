import { CRM_RECORD_TYPES } from "@ringnote/domains/crm/crmRecord";
import type { NewRecord } from "@ringnote/domains/crm/newRecord";
import { useEffect, type ReactElement } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import { t } from "../../../i18n";
import { FormTextField } from "../FormTextField";
import { SegmentedControl } from "../SegmentedControl";
import { AccountField } from "./AccountField";

const TYPE_OPTIONS = [...CRM_RECORD_TYPES].reverse().map((value) => ({
  value,
  label: t(`records.types.${value}`),
}));

const USER_EDIT = { shouldDirty: true, shouldValidate: true };

/** The fields describe someone else, so the phone must not autofill the member's own details. */
const FIELD_DEFAULTS = {
  autoComplete: "off",
  autoCorrect: false,
  autoCapitalize: "words",
  enterKeyHint: "next",
  submitBehavior: "submit",
} as const;

type NewRecordFieldsProps = {
  form: UseFormReturn<NewRecord>;
  /** Makes the email address read-only, and says why. */
  fixedEmailHint?: string;
};

export const NewRecordFields = ({ form, fixedEmailHint }: NewRecordFieldsProps): ReactElement => {
  const { control, setValue, setFocus, trigger } = form;
  const [type, lastName, company, accountId] = useWatch({
    control,
    name: ["type", "lastName", "company", "accountId"],
  });
  const hasLastName = lastName !== "";

  // Once the name is there, a missing company is what disables Save, so its error shows unasked.
  useEffect(() => {
    if (hasLastName) void trigger("company");
  }, [hasLastName, type, trigger]);

  const selectType = (nextType: NewRecord["type"]): void => {
    if (nextType === type) return;
    setValue("accountId", null);
    setValue("type", nextType, { shouldValidate: true });
  };

  return (
    <>
      <SegmentedControl
        accessibilityLabel={t("records.create.type")}
        options={TYPE_OPTIONS}
        value={type}
        onChange={selectType}
      />
      <FormTextField
        {...FIELD_DEFAULTS}
        control={control}
        name="firstName"
        label={t("records.create.firstName")}
        onSubmitEditing={() => setFocus("lastName")}
      />
      <FormTextField
        {...FIELD_DEFAULTS}
        control={control}
        name="lastName"
        label={t("records.create.lastName")}
        placeholder={t("records.create.required")}
        onSubmitEditing={() => setFocus(type === "lead" ? "company" : "email")}
      />
      {type === "lead" ? (
        <FormTextField
          {...FIELD_DEFAULTS}
          control={control}
          name="company"
          label={t("records.create.company")}
          placeholder={t("records.create.required")}
          onSubmitEditing={() => setFocus("email")}
        />
      ) : (
        <AccountField
          name={company}
          accountId={accountId}
          onChange={(name, id) => {
            setValue("company", name, USER_EDIT);
            setValue("accountId", id, USER_EDIT);
          }}
        />
      )}
      <FormTextField
        {...FIELD_DEFAULTS}
        control={control}
        name="email"
        label={t("records.create.email")}
        inputMode="email"
        readOnly={fixedEmailHint !== undefined}
        hint={fixedEmailHint}
        autoCapitalize="none"
        onSubmitEditing={() => setFocus("phone")}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t("records.create.phone")}
        inputMode="tel"
        autoComplete="off"
      />
    </>
  );
};
