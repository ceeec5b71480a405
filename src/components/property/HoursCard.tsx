import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Property } from '../../domain/content';
import { describeOpenStatus } from '../../domain/hoursText';
import { useOpenStatus } from '../../hooks/useCatalog';
import { SPACING } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Card, Divider } from '../common/Card';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { OPEN_STATE_COLORS } from './OpenStatusText';
import { WeekHours } from './WeekHours';

/** Today's open state, which expands to the coming week. */
export function HoursCard({ property }: { property: Property }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const status = useOpenStatus(property);
  const { label, headline, notes } = describeOpenStatus(property, status);
  const color = OPEN_STATE_COLORS[status.state];
  const isClosedByAlert = status.state === 'closed' && status.isClosedByAlert;

  const summary = (
    <>
      <Icon icon={Clock} size={22} color={color} />
      <View style={styles.texts}>
        <AppText>
          <AppText variant="bodyStrong" color={color}>
            {label}
          </AppText>
          {headline && ` · ${headline}`}
        </AppText>
        {notes.map(note => (
          <AppText key={note} variant="caption" color="textMuted">
            {note}
          </AppText>
        ))}
      </View>
    </>
  );

  if (property.hours.length === 0) {
    return <Card style={styles.summary}>{summary}</Card>;
  }
  return (
    <Card>
      <Touchable
        aria-expanded={isExpanded}
        accessibilityHint="Shows this week's hours"
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        {summary}
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" />
      </Touchable>
      {isExpanded && (
        <>
          <Divider />
          {isClosedByAlert && (
            <AppText
              variant="caption"
              color="closure"
              style={styles.closureNote}
            >
              These are the usual hours. They do not apply during the closure.
            </AppText>
          )}
          <WeekHours property={property} today={status.today} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  texts: { flex: 1 },
  closureNote: { paddingHorizontal: 14, paddingTop: SPACING.md },
});
