import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { t } from "../../i18n";
import { DetailScaffold } from "../components/DetailScaffold";
import { OfflineState } from "../components/OfflineState";
import { useIsOffline } from "../hooks/useIsOffline";

/** Shown until the session is known. Only a phone with no stored membership waits for the server. */
export const LaunchScreen = (): ReactElement => {
  const isOffline = useIsOffline();
  return (
    <DetailScaffold contentStyle={styles.content}>
      {isOffline ? (
        <OfflineState message={t("common.offline.launchMessage")} />
      ) : (
        <ActivityIndicator aria-label={t("common.loading")} />
      )}
    </DetailScaffold>
  );
};

const styles = StyleSheet.create({
  content: { justifyContent: "center" },
});
