import { useNavigation } from "@react-navigation/native";
import type { Quote } from "@ringnote/domains/competitors/competitorReport";
import { joinDetails } from "@ringnote/domains/shared/joinDetails";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "../../../i18n";
import { formatDay } from "../../../i18n/formatters";
import { AppText } from "../../components/AppText";
import { Avatar } from "../../components/Avatar";
import { Excerpt } from "../../components/Excerpt";
import { IconButton } from "../../components/IconButton";
import { Touchable } from "../../components/Touchable";
import { SPACING } from "../../theme/metrics";

type QuoteRowProps = { quote: Quote; onShowActions: () => void };

export const getQuoteTitle = ({ company, recordName }: Quote): string =>
  company ?? recordName ?? t("alerts.unknownCustomer");

const describeSpeaker = ({ side, isReported, recordName, memberName }: Quote): string => {
  if (side === "team") return t("competitors.detail.writtenBy", { name: memberName });
  return isReported ? t("competitors.detail.reportedBy", { name: memberName }) : (recordName ?? "");
};

export const QuoteRow = ({ quote, onShowActions }: QuoteRowProps): ReactElement => {
  const navigation = useNavigation();
  const openSource = (): void =>
    navigation.navigate("InteractionDetail", { interactionId: quote.interactionId });

  return (
    <View testID="quote-row">
      <Touchable onPress={openSource} style={styles.row}>
        <Avatar name={quote.side === "team" ? quote.memberName : quote.recordName} size={40} />
        <View style={styles.text}>
          <AppText variant="rowTitle" numberOfLines={1} style={styles.title}>
            {getQuoteTitle(quote)}
          </AppText>
          <Excerpt
            variant="secondary"
            excerpt={quote.excerpt}
            keyPhrase={quote.keyPhrase}
            isReported={quote.isReported}
          />
          <AppText variant="caption" numberOfLines={1} style={styles.caption}>
            {joinDetails(formatDay(quote.startedAt), describeSpeaker(quote))}
          </AppText>
        </View>
      </Touchable>
      <View style={styles.actions}>
        <IconButton
          icon="dots-horizontal"
          color="onSurfaceVariant"
          label={t("competitors.detail.quoteActions", { name: getQuoteTitle(quote) })}
          onPress={onShowActions}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
  },
  text: { flex: 1, gap: 2 },
  title: { marginRight: SPACING.xxl },
  caption: { marginTop: 2 },
  actions: { position: "absolute", top: 2, right: SPACING.xs },
});
