import FileText from 'lucide-react-native/icons/file-text';
import Layers from 'lucide-react-native/icons/layers';
import Moon from 'lucide-react-native/icons/moon';
import Ruler from 'lucide-react-native/icons/ruler';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../components/common/Banner';
import { CardList } from '../components/common/Card';
import { IconTile } from '../components/common/IconTile';
import { ListRow } from '../components/common/ListRow';
import { Screen, screenStyles } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { AppVersion } from '../components/settings/AppVersion';
import { ChoiceRow } from '../components/settings/ChoiceRow';
import { PushAlertsCard } from '../components/settings/PushAlertsCard';
import { RefreshRow } from '../components/settings/RefreshRow';
import { useStores } from '../context/AppContext';
import { MAP_LAYER_LABELS } from '../domain/settings';
import { useBottomPadding } from '../hooks/useBottomPadding';
import type { StackScreenProps } from '../navigation/routes';

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>) {
  const bottomPadding = useBottomPadding();
  const { store, loadValue } = useStores().settings;
  const hasReadFailed = useStore(store, state => state.status === 'failed');
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollView contentContainerStyle={[screenStyles.content, bottomPadding]}>
        {hasReadFailed && (
          <Banner
            icon={TriangleAlert}
            iconColor="warning"
            message="Your settings couldn't be read, so these are the defaults."
            action={{ label: 'Retry', onPress: loadValue }}
          />
        )}
        <PushAlertsCard />
        <CardList>
          <ChoiceRow
            name="mapLayer"
            title="Default map layer"
            icon={Layers}
            options={MAP_LAYER_LABELS}
          />
          <ChoiceRow
            isInline
            name="units"
            title="Units"
            icon={Ruler}
            options={{ mi: 'mi', km: 'km' }}
          />
          <ChoiceRow
            name="appearance"
            title="Appearance"
            icon={Moon}
            options={{ system: 'System', light: 'Light', dark: 'Dark' }}
          />
        </CardList>
        <CardList>
          <RefreshRow />
          <ListRow
            leading={<IconTile icon={ShieldCheck} />}
            title="Privacy"
            subtitle="Your location stays on this phone"
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            leading={<IconTile icon={FileText} />}
            title="Licenses"
            subtitle="The software Tamarack is built on"
            onPress={() => navigation.navigate('Licenses')}
          />
        </CardList>
        <AppVersion />
      </ScrollView>
    </Screen>
  );
}
