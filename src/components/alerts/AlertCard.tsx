import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Info from 'lucide-react-native/icons/info';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAlertTime, SEVERITY_LABELS } from '../../domain/alerts';
import type { Alert, Property, Severity } from '../../domain/content';
import { formatTimestamp } from '../../domain/dateText';
import { joinDetails, shortenPropertyName } from '../../domain/labels';
import { useNow } from '../../hooks/useDevice';
import { useTheme } from '../../styles/theme';
import { RADII, SPACING } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export const SEVERITY_ICONS: Record<Severity, LucideIcon> = {
  closure: OctagonX,
  warning: TriangleAlert,
  info: Info,
};

interface AlertProps {
  alert: Alert;
  property: Property;
}

interface AlertFrameProps {
  alert: Alert;
  detail: string;
  chevron: LucideIcon;
  isExpanded?: boolean;
  onPress(): void;
}

function AlertFrame({
  alert: { severity, title },
  detail,
  chevron,
  isExpanded,
  onPress,
  children,
}: PropsWithChildren<AlertFrameProps>) {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors[`${severity}Tint`] }]}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={onPress}
        style={styles.summary}
      >
        <Icon
          icon={SEVERITY_ICONS[severity]}
          size={ICON_SIZE}
          color={severity}
        />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="textMuted">
            <AppText variant="captionStrong" color={severity}>
              {SEVERITY_LABELS[severity]}
            </AppText>
            {` · ${detail}`}
          </AppText>
        </View>
        <Icon icon={chevron} size={18} color="textMuted" />
      </Touchable>
      {children}
    </View>
  );
}

/** An alert away from its property: it names the property and leads to it. */
export function AlertLink({
  alert,
  property,
  onPress,
}: AlertProps & { onPress(): void }) {
  const time = formatAlertTime(alert, useNow(), property.timeZone);
  const detail = joinDetails(shortenPropertyName(property.name), time);
  return (
    <AlertFrame
      alert={alert}
      detail={detail}
      chevron={ChevronRight}
      onPress={onPress}
    />
  );
}

/** An alert that expands to its full text. */
export function AlertCard({
  alert,
  property: { timeZone },
  isInitiallyExpanded = false,
}: AlertProps & { isInitiallyExpanded?: boolean }) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const now = useNow();
  const formatInstant = (instant: string) =>
    formatTimestamp(new Date(instant), now, timeZone);
  return (
    <AlertFrame
      alert={alert}
      detail={formatAlertTime(alert, now, timeZone)}
      chevron={isExpanded ? ChevronUp : ChevronDown}
      isExpanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
    >
      {isExpanded && (
        <View style={styles.body}>
          {alert.body ? <AppText selectable>{alert.body}</AppText> : null}
          <AppText variant="caption" color="textMuted">
            {joinDetails(
              `Posted ${formatInstant(alert.postedAt)}`,
              alert.expiresAt
                ? `Ends ${formatInstant(alert.expiresAt)}`
                : 'Until further notice',
            )}
          </AppText>
        </View>
      )}
    </AlertFrame>
  );
}

const ICON_SIZE = 22;

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  body: {
    gap: SPACING.sm,
    paddingLeft: SPACING.md + ICON_SIZE + SPACING.md,
    paddingRight: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
