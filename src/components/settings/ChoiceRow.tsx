import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import type { Settings } from '../../domain/settings';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { SPACING } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { SegmentedControl } from '../common/SegmentedControl';

type ChoiceName = 'mapLayer' | 'units' | 'appearance';

export interface ChoiceRowProps<Name extends ChoiceName> {
  name: Name;
  title: string;
  icon: LucideIcon;
  options: Record<Settings[Name], string>;
  /** Puts a short control beside the title instead of under it. */
  isInline?: boolean;
}

/** Shows and changes one setting that has a few values. */
export function ChoiceRow<Name extends ChoiceName>({
  name,
  title,
  icon,
  options,
  isInline,
}: ChoiceRowProps<Name>) {
  const value = useSetting(name);
  const updateSettings = useUpdateSettings();
  return (
    <View style={[styles.row, isInline && styles.inlineRow]}>
      <View style={styles.heading}>
        <IconTile icon={icon} />
        <AppText variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
      </View>
      <SegmentedControl
        label={title}
        options={options}
        value={value}
        onChange={choice => updateSettings({ [name]: choice })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 10, paddingHorizontal: 14, paddingVertical: SPACING.md },
  inlineRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flexShrink: 1 },
});
