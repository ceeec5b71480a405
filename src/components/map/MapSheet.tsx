import BottomSheet, {
  BottomSheetFlatList,
  type BottomSheetFlatListMethods,
} from '@gorhom/bottom-sheet';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMapActions, useMapState } from '../../hooks/map/mapStore';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles } from '../../styles/theme';
import { FLOATING_SHADOW, RADII, SPACING } from '../../styles/tokens';
import { SheetHeader, type SheetHeaderProps } from '../common/SheetHeader';
import { SHEET_HANDLE_HEIGHT, SheetHandle } from './SheetHandle';

/** Fractions of the map's height. Taller content rests lower, and expands. */
const MAX_WHOLE_FRACTION = 0.62;
const RESTING_FRACTION = 0.46;

export interface MapSheetProps<Item> extends Omit<SheetHeaderProps, 'onClose'> {
  /** Virtualized rows under `children`. */
  items?: readonly Item[];
  renderItem?(item: Item, index: number): ReactElement;
  /** The sheet returns to its top and its resting height when this changes. */
  collapseKey?: string;
}

/** A sheet that leaves the map usable, and reports its height as map padding. */
export function MapSheet<Item extends { id: string }>({
  title,
  subtitle,
  items = [],
  renderItem,
  collapseKey,
  children,
}: PropsWithChildren<MapSheetProps<Item>>) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { closeTopmost, reportLayout } = useMapActions();
  const mapHeight = useMapState(state => state.size.height);
  const sheet = useRef<BottomSheet>(null);
  const list = useRef<BottomSheetFlatListMethods>(null);
  const [contentHeight, setContentHeight] = useState(Infinity);
  const [snapIndex, setSnapIndex] = useState(0);
  useAnnouncement(title);

  const wholeHeight = Math.ceil(contentHeight) + SHEET_HANDLE_HEIGHT;
  const isExpandable = wholeHeight > mapHeight * MAX_WHOLE_FRACTION;
  const restingHeight = isExpandable
    ? Math.round(mapHeight * RESTING_FRACTION)
    : wholeHeight;
  // Expanded, it covers the whole map, so no map shows without Google's logo.
  const snapPoints = useMemo(
    () => (isExpandable ? [restingHeight, '100%'] : [restingHeight]),
    [isExpandable, restingHeight],
  );

  useEffect(
    () => reportLayout({ sheetHeight: restingHeight }),
    [reportLayout, restingHeight],
  );
  useEffect(() => {
    if (collapseKey) {
      list.current?.scrollToOffset({ offset: 0, animated: false });
      sheet.current?.collapse();
    }
  }, [collapseKey]);

  const renderHandle = useCallback(
    () => (
      <SheetHandle isExpandable={isExpandable} isExpanded={snapIndex > 0} />
    ),
    [isExpandable, snapIndex],
  );

  return (
    <BottomSheet
      ref={sheet}
      snapPoints={snapPoints}
      topInset={top}
      enableDynamicSizing={false}
      enablePanDownToClose
      // The defaults make the whole sheet one slider for a screen reader.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={null}
      handleComponent={renderHandle}
      style={styles.sheet}
      onChange={setSnapIndex}
      onClose={closeTopmost}
    >
      <BottomSheetFlatList
        ref={list}
        data={items}
        keyExtractor={(item: Item) => item.id}
        renderItem={({ item, index }: { item: Item; index: number }) =>
          renderItem?.(item, index) ?? null
        }
        ListHeaderComponent={
          <>
            <SheetHeader
              title={title}
              subtitle={subtitle}
              onClose={closeTopmost}
            />
            {children ? <View style={styles.body}>{children}</View> : null}
          </>
        }
        contentContainerStyle={styles.content}
        onContentSizeChange={(_: number, height: number) =>
          setContentHeight(height)
        }
        onAccessibilityEscape={closeTopmost}
      />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    sheet: {
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
      backgroundColor: colors.surface,
      boxShadow: FLOATING_SHADOW,
    },
    content: { paddingBottom: SPACING.md },
    body: {
      gap: SPACING.md,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.xs,
    },
  }),
);
