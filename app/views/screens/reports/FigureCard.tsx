import { joinDetails } from "@ringnote/domains/shared/joinDetails";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { t } from "../../../i18n";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { TextButton } from "../../components/TextButton";
import { SPACING } from "../../theme/metrics";

type FigureCardProps = {
  title: string;
  definition: string;
  /** Shown in place of the content, its definition and See all. */
  emptyMessage: string | false;
  onSeeAll: () => void;
  children: ReactNode;
};

export const FigureCard = ({
  title,
  definition,
  emptyMessage,
  onSeeAll,
  children,
}: FigureCardProps): ReactElement => (
  <Card
    title={title}
    action={
      !emptyMessage && (
        <TextButton
          label={t("common.seeAll")}
          accessibilityLabel={joinDetails(t("common.seeAll"), title)}
          onPress={onSeeAll}
        />
      )
    }
  >
    {emptyMessage ? (
      <AppText variant="secondary">{emptyMessage}</AppText>
    ) : (
      <>
        {children}
        <AppText variant="caption" style={styles.definition}>
          {definition}
        </AppText>
      </>
    )}
  </Card>
);

const styles = StyleSheet.create({ definition: { marginTop: SPACING.xs } });
