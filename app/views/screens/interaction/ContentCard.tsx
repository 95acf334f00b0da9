import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { ActivityRow } from "../../../activity/activityTypes";
import { t } from "../../../i18n";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { IconText } from "../../components/IconText";
import { TextButton } from "../../components/TextButton";
import { SPACING } from "../../theme/metrics";

const PREVIEW_LENGTH = 360;

const EmailBody = ({ text }: { text: string }): ReactElement => {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = text.length > PREVIEW_LENGTH;
  return (
    <>
      <AppText selectable numberOfLines={isLong && !isExpanded ? 7 : undefined}>
        {text}
      </AppText>
      {isLong && (
        <View style={styles.toggle}>
          <TextButton
            label={t(isExpanded ? "activity.detail.showLess" : "activity.detail.showMore")}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      )}
    </>
  );
};

/** The subject and text of an email, or the title and location of a meeting. */
export const ContentCard = ({ row }: { row: ActivityRow }): ReactElement | null => {
  const { email, meeting } = row;
  if (!email && !meeting) return null;
  return (
    <Card
      title={row.subject || t("activity.detail.noSubject")}
      action={meeting?.status === "cancelled" && <Badge label={t("activity.row.cancelled")} />}
    >
      {email?.text ? <EmailBody text={email.text} /> : null}
      {email?.text === null && (
        <AppText variant="secondary">{t("activity.detail.bodyNotStored")}</AppText>
      )}
      {meeting?.location ? <IconText icon="map-marker-outline" text={meeting.location} /> : null}
    </Card>
  );
};

const styles = StyleSheet.create({
  toggle: { alignItems: "flex-start", marginTop: SPACING.xs },
});
