import { isValidTimezone } from "@ringnote/domains/shared/localTime";
import { useMemo, type ReactElement } from "react";
import { t } from "../../../i18n";
import { OptionList } from "../../components/OptionList";
import { showErrorSnackbar, showSnackbar } from "../../components/Snackbar";
import { useMembership } from "../../hooks/useSession";
import type { RootScreenProps } from "../../navigation/types";
import { listTimezoneOptions } from "./locationOptions";
import { useUpdateProfile } from "./useUpdateProfile";

export const TimezoneScreen = ({ navigation }: RootScreenProps<"Timezone">): ReactElement => {
  const { member } = useMembership();
  const updateProfile = useUpdateProfile();
  const options = useMemo(() => listTimezoneOptions(member.timezone), [member.timezone]);
  return (
    <OptionList
      title={t("settings.timezone")}
      searchLabel={t("settings.timezoneSearch")}
      options={options}
      value={member.timezone}
      onChange={(timezone) => {
        if (!isValidTimezone(timezone)) return showSnackbar(t("settings.timezoneUnknown"));
        updateProfile({ timezone }).catch(showErrorSnackbar);
        navigation.goBack();
      }}
    />
  );
};
