import { StyleSheet, View } from 'react-native';
import type { CalendarDate } from '../../domain/calendar';
import type { Property } from '../../domain/content';
import { formatWeekdayDate } from '../../domain/dateText';
import { formatDayHours } from '../../domain/hoursText';
import { getWeekSchedule } from '../../domain/schedule';
import { SPACING } from '../../styles/tokens';
import { AppText } from '../common/AppText';

export function WeekHours({
  property,
  today,
}: {
  property: Property;
  today: CalendarDate;
}) {
  return (
    <View style={styles.week}>
      {getWeekSchedule(property, today).map(day => {
        const variant = day.date === today ? 'bodyStrong' : 'body';
        return (
          <View key={day.date} accessible>
            <View style={styles.day}>
              <AppText variant={variant}>
                {day.date === today ? 'Today' : formatWeekdayDate(day.date)}
              </AppText>
              <AppText variant={variant} style={styles.hours}>
                {formatDayHours(day)}
              </AppText>
            </View>
            {day.exception?.note ? (
              <AppText variant="caption" color="warning" style={styles.note}>
                {day.exception.note}
              </AppText>
            ) : null}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { gap: SPACING.sm, padding: 14 },
  day: { flexDirection: 'row', gap: SPACING.md },
  hours: { flex: 1, textAlign: 'right' },
  note: { textAlign: 'right' },
});
