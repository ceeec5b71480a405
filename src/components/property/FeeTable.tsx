import Ticket from 'lucide-react-native/icons/ticket';
import { StyleSheet, View } from 'react-native';
import type { Fee } from '../../domain/content';
import { formatFeeAmount, formatFeeUnit } from '../../domain/labels';
import { SPACING } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { CardList } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

export function FeeTable({ fees }: { fees: Fee[] }) {
  return (
    <Section title="Fees and rates">
      <CardList>
        {fees.length === 0 && (
          <ListRow
            title="Fees not posted"
            subtitle="Check with staff before you go."
            leading={<IconTile icon={Ticket} />}
          />
        )}
        {fees.map((fee, index) => (
          <View key={index} accessible style={styles.row}>
            <AppText style={styles.label}>{fee.label}</AppText>
            <AppText variant="bodyStrong">
              {formatFeeAmount(fee)}
              {fee.amountCents > 0 && (
                <AppText
                  variant="caption"
                  color="textMuted"
                  style={styles.unit}
                >
                  {`  ${formatFeeUnit(fee)}`}
                </AppText>
              )}
            </AppText>
          </View>
        ))}
      </CardList>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  label: { flexShrink: 1 },
  unit: { fontWeight: '400' },
});
