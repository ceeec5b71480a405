import Layers from 'lucide-react-native/icons/layers';
import List from 'lucide-react-native/icons/list';
import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Signpost from 'lucide-react-native/icons/signpost';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useMapActions, useMapState } from '../../hooks/map/mapStore';
import type { Panel } from '../../hooks/map/mapStore';
import { useLocationAccess } from '../../hooks/useLocationAccess';
import { SPACING } from '../../styles/tokens';
import { IconButton } from '../common/IconButton';

export function MapControls() {
  const actions = useMapActions();
  const { status, enableLocation } = useLocationAccess();
  const isFollowing =
    useMapState(state => state.cameraTarget.kind === 'visitor') &&
    status === 'on';

  function openPanel(panel: Panel) {
    Keyboard.dismiss();
    actions.openPanel(panel);
  }

  async function locateVisitor() {
    if (await enableLocation()) {
      actions.followVisitor();
    }
  }

  function openWhereAmI() {
    openPanel('whereAmI');
    if (status === 'on') {
      actions.followVisitor();
    }
  }

  return (
    <View style={styles.controls}>
      <IconButton
        icon={Layers}
        label="Map layer and legend"
        variant="floating"
        onPress={() => openPanel('layers')}
      />
      <IconButton
        icon={isFollowing ? LocateFixed : Locate}
        label={isFollowing ? 'Locate me, following' : 'Locate me'}
        color={status === 'on' ? 'accent' : 'textMuted'}
        variant="floating"
        onPress={locateVisitor}
      />
      <IconButton
        icon={Signpost}
        label="Where am I"
        variant="floating"
        onPress={openWhereAmI}
      />
      <IconButton
        icon={List}
        label="List what is in view"
        variant="floating"
        onPress={() => openPanel('list')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, pointerEvents: 'box-none' },
});
