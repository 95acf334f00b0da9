import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "../../../i18n";
import { Chip } from "../Chip";
import { OptionSheet } from "../OptionSheet";
import { useTeamMembers } from "../../hooks/useTeamMembers";

type MemberFilterProps = { memberId: string | null; onChange: (memberId: string | null) => void };

export const MemberFilter = ({ memberId, onChange }: MemberFilterProps): ReactElement => {
  const [isOpen, setIsOpen] = useState(false);
  const wholeTeam = { value: null, label: t("reports.wholeTeam") };
  const members = useTeamMembers();
  const options = [
    wholeTeam,
    ...(members ?? []).map(({ id, displayName }) => ({ value: id, label: displayName })),
  ];
  const selected = options.find(({ value }) => value === memberId);
  const isMemberRemoved = members !== undefined && selected === undefined;

  useEffect(() => {
    if (isMemberRemoved) onChange(null);
  }, [isMemberRemoved, onChange]);

  return (
    <View style={styles.filter}>
      <Chip
        label={(selected ?? wholeTeam).label}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={t("reports.chooseMember")}
        options={options}
        value={memberId}
        onChange={onChange}
        onDismiss={() => setIsOpen(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({ filter: { maxWidth: 150 } });
