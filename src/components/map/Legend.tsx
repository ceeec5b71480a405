import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import {
  formatDifficulty,
  PROPERTY_TYPE_LABELS,
  PROPERTY_TYPES,
} from '../../domain/labels';
import { FEATURE_KINDS } from '../../domain/map/featureZooms';
import type { LineKind } from '../../domain/map/lines';
import { FEATURE_KIND_LABELS } from '../../domain/map/mapText';
import {
  CASING_COLOR,
  CASING_EXTRA_WIDTH,
  getSvgDashes,
  LINE_STYLES,
} from '../../styles/mapSymbols';
import { SPACING } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { FeatureSymbol, PropertySymbol } from './MapSymbol';

const LINE_ENTRIES: [LineKind, string][] = [
  ['easy', formatDifficulty('easy')],
  ['moderate', formatDifficulty('moderate')],
  ['hard', formatDifficulty('hard')],
  ['unrated', formatDifficulty(null)],
  ['closed', 'Closed'],
  ['selected', 'Selected'],
];

const SAMPLE_LINE = { x1: 5, x2: 39, y1: 10, y2: 10 };

function LineSample({ kind }: { kind: LineKind }) {
  const style = LINE_STYLES[kind];
  const { dashArray, lineCap } = getSvgDashes(style);
  return (
    <View aria-hidden>
      <Svg width={44} height={20}>
        <Line
          {...SAMPLE_LINE}
          stroke={CASING_COLOR}
          strokeWidth={style.width + CASING_EXTRA_WIDTH}
          strokeLinecap="round"
        />
        <Line
          {...SAMPLE_LINE}
          stroke={style.color}
          strokeWidth={style.width}
          strokeDasharray={dashArray}
          strokeLinecap={lineCap}
        />
      </Svg>
    </View>
  );
}

function Entry({ symbol, label }: { symbol: ReactNode; label: string }) {
  return (
    <View style={styles.entry}>
      {symbol}
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

function Group({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <>
      <AppText role="heading" variant="subheading" style={styles.title}>
        {title}
      </AppText>
      <View style={styles.entries}>{children}</View>
    </>
  );
}

export function Legend() {
  return (
    <>
      <Group title="Trail legend">
        {LINE_ENTRIES.map(([kind, label]) => (
          <Entry key={kind} symbol={<LineSample kind={kind} />} label={label} />
        ))}
      </Group>
      <Group title="Features">
        {FEATURE_KINDS.map(kind => (
          <Entry
            key={kind}
            symbol={<FeatureSymbol kind={kind} />}
            label={FEATURE_KIND_LABELS[kind]}
          />
        ))}
      </Group>
      <Group title="Places">
        {PROPERTY_TYPES.map(type => (
          <Entry
            key={type}
            symbol={<PropertySymbol type={type} />}
            label={PROPERTY_TYPE_LABELS[type]}
          />
        ))}
      </Group>
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.xs },
  entries: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  // Two to a line; a label that needs more than half takes a whole line.
  entry: {
    minWidth: '50%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
