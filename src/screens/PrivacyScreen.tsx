import Bell from 'lucide-react-native/icons/bell';
import Camera from 'lucide-react-native/icons/camera';
import ExternalLink from 'lucide-react-native/icons/external-link';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WalletCards from 'lucide-react-native/icons/wallet-cards';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Card } from '../components/common/Card';
import { IconTile } from '../components/common/IconTile';
import { Screen, screenStyles } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { SPACING } from '../styles/tokens';

/** docs/privacy.md names the code behind each statement. Change both together. */
const TOPICS = [
  {
    icon: MapPin,
    title: 'Your location',
    text: "It's used on this phone to show distances and your dot on the map. Tamarack never saves it or sends it to our server.",
  },
  {
    icon: WalletCards,
    title: 'Your passes',
    text: "They're kept in this phone's secure storage. They're never sent anywhere, and they don't move to a new phone.",
  },
  {
    icon: Bell,
    title: 'Favorites and push alerts',
    text: "With push alerts on, our server keeps your list of favorite places and a code that lets it notify this phone. It has no name or e-mail for you. Turn push alerts off and both are deleted as soon as you're online. Notifications travel through Apple or Google.",
  },
  {
    icon: RefreshCw,
    title: 'Park info',
    text: "The app downloads park info, photos and trail maps from our server. The server sees your internet address while it answers, and doesn't save it. Your searches stay on this phone.",
  },
  {
    icon: MapIcon,
    title: 'The map',
    text: "The base map comes from Google Maps. Google sees the area you're viewing, which may be where you are, and collects usage data under its own privacy policy.",
  },
  {
    icon: Camera,
    title: 'The camera',
    text: "It's used only to scan your card, on this phone. No picture is saved or sent. On Android the scanner is Google's ML Kit, which sends Google usage statistics.",
  },
  {
    icon: ExternalLink,
    title: 'Links',
    text: 'Directions, reservations and the shop open in other apps, which have their own privacy policies.',
  },
];

export function PrivacyScreen() {
  const bottomPadding = useBottomPadding();
  return (
    <Screen>
      <ScreenHeader title="Privacy" />
      <ScrollView
        tabIndex={0}
        contentContainerStyle={[screenStyles.content, bottomPadding]}
      >
        <AppText>
          Tamarack has no accounts and no ads, and we don't track what you do.
        </AppText>
        {TOPICS.map(({ icon, title, text }) => (
          <Card key={title} style={styles.topic}>
            <View style={styles.heading}>
              <IconTile icon={icon} />
              <AppText role="heading" variant="subheading" style={styles.title}>
                {title}
              </AppText>
            </View>
            <AppText color="textMuted">{text}</AppText>
          </Card>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topic: { gap: SPACING.sm, padding: 14 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
