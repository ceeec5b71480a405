import { useNavigation } from '@react-navigation/native';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type RefreshControlProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { RADII, SPACING } from '../../styles/tokens';
import { AppText } from './AppText';
import { Artwork, type ArtworkProps } from './Artwork';
import { BackButton, headerStyles } from './ScreenHeader';

const IMAGE_HEIGHT = 226;
/** The scroll offset at which the content reaches the header. */
const COLLAPSE_OFFSET = 140;

export interface HeroScreenProps {
  /** Shown in the header once the image has scrolled away. */
  title: string;
  image: Omit<ArtworkProps, 'style'>;
  actions: ReactNode;
  refreshControl: ReactElement<RefreshControlProps>;
}

/** A detail screen whose image runs under the status bar and the header. */
export function HeroScreen({
  title,
  image,
  actions,
  refreshControl,
  children,
}: PropsWithChildren<HeroScreenProps>) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { colorScheme } = useTheme();
  const { top } = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const [isCollapsed, setIsCollapsed] = useState(false);

  useEffect(() => {
    const isOverLight = isCollapsed && colorScheme === 'light';
    navigation.setOptions({ statusBarStyle: isOverLight ? 'dark' : 'light' });
  }, [navigation, isCollapsed, colorScheme]);

  return (
    <View style={styles.screen}>
      {/* First in the tree, so that a screen reader starts at Back. */}
      <View
        style={[
          styles.header,
          isCollapsed && styles.collapsedHeader,
          { paddingTop: top },
        ]}
      >
        <View style={[headerStyles.header, styles.headerRow]}>
          <BackButton />
          <AppText
            aria-hidden
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={headerStyles.title}
          >
            {isCollapsed && title}
          </AppText>
          {actions}
        </View>
      </View>
      <ScrollView
        refreshControl={refreshControl}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsCollapsed(nativeEvent.contentOffset.y > COLLAPSE_OFFSET)
        }
      >
        <Artwork {...image} style={{ height: top + IMAGE_HEIGHT }}>
          <View
            style={[styles.statusBarShade, { height: top + SPACING.xxl }]}
          />
        </Artwork>
        <View style={[styles.content, bottomPadding]}>{children}</View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    header: {
      position: 'absolute',
      left: 0,
      right: 0,
      zIndex: 1,
      pointerEvents: 'box-none',
    },
    headerRow: { pointerEvents: 'box-none' },
    collapsedHeader: {
      backgroundColor: colors.background,
      pointerEvents: 'auto',
    },
    statusBarShade: {
      backgroundImage:
        'linear-gradient(to bottom, rgba(8, 22, 26, 0.55), rgba(8, 22, 26, 0))',
    },
    content: {
      gap: SPACING.md,
      marginTop: -RADII.sheet,
      paddingTop: 20,
      paddingHorizontal: SPACING.lg,
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
      backgroundColor: colors.background,
    },
  }),
);
