import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { PermissionList } from "../../components/connections/PermissionList";
import { DetailScaffold } from "../../components/DetailScaffold";
import { StackHeader } from "../../components/StackHeader";

export const PermissionsScreen = (): ReactElement => (
  <DetailScaffold header={<StackHeader title={t("settings.permissions.title")} />}>
    <PermissionList />
  </DetailScaffold>
);
