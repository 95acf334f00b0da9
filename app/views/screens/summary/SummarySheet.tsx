import type { InteractionKind } from "@ringnote/domains/interactions/interaction";
import { useMutation } from "@tanstack/react-query";
import { useRef, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type TextInput } from "react-native";
import { t } from "../../../i18n";
import { AppText } from "../../components/AppText";
import { Avatar } from "../../components/Avatar";
import { BottomSheet } from "../../components/BottomSheet";
import { Button } from "../../components/Button";
import { ButtonRow } from "../../components/ButtonRow";
import { InlineError } from "../../components/InlineError";
import { OutcomeChips } from "../../components/summary/OutcomeChips";
import { SummaryField } from "../../components/summary/SummaryField";
import { TextButton } from "../../components/TextButton";
import { getExcessLength } from "../../helpers/summaryInput";
import type { SummaryDraft } from "../../hooks/useSummaryDraft";
import { SPACING } from "../../theme/metrics";

type Answer = () => Promise<void>;

type SummarySheetProps = {
  kind: InteractionKind;
  personName: string | null;
  title: string;
  subtitle: string;
  hint?: string;
  draft: SummaryDraft;
  /** Further fields, below the outcome. */
  children?: ReactNode;
  areChildrenValid?: boolean;
  onSave: Answer;
  onLater: Answer;
  onDismiss: Answer;
  /** Adds "I didn't call". */
  onDenyCall?: Answer;
};

export const SummarySheet = ({
  kind,
  personName,
  title,
  subtitle,
  hint,
  draft: { input, updateInput },
  children,
  areChildrenValid = true,
  onSave,
  onLater,
  onDismiss,
  onDenyCall,
}: SummarySheetProps): ReactElement => {
  const summaryInputRef = useRef<TextInput>(null);
  const {
    mutate: runAnswer,
    isPending,
    isError,
  } = useMutation({
    mutationFn: (answer: Answer) => answer(),
  });
  return (
    <BottomSheet
      isVisible
      onShow={() => summaryInputRef.current?.focus()}
      onDismiss={() => runAnswer(onDismiss)}
      footer={
        <>
          <InlineError message={isError ? t("activity.saveFailed") : null} />
          <ButtonRow>
            <Button
              label={t("activity.summary.later")}
              variant="secondary"
              isDisabled={!areChildrenValid}
              onPress={() => runAnswer(onLater)}
            />
            <Button
              label={t("activity.summary.save")}
              isExpanded
              isLoading={isPending}
              isDisabled={!areChildrenValid || getExcessLength(input.summary) > 0}
              onPress={() => runAnswer(onSave)}
            />
          </ButtonRow>
        </>
      }
    >
      <View style={styles.header}>
        <Avatar name={personName} size={52} />
        <View style={styles.titles}>
          <AppText variant="heading" role="heading" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="secondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        </View>
        {onDenyCall && (
          <TextButton
            label={t("activity.summary.didNotCall")}
            onPress={() => runAnswer(onDenyCall)}
          />
        )}
      </View>
      <SummaryField
        kind={kind}
        isLabelHidden
        ref={summaryInputRef}
        hint={hint}
        value={input.summary}
        onChangeText={(summary) => updateInput({ summary })}
      />
      <OutcomeChips kind={kind} input={input} onChange={updateInput} />
      {children}
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md, marginBottom: SPACING.xs },
  titles: { flex: 1, gap: 2 },
});
