import Pencil from 'lucide-react-native/icons/pencil';
import Sun from 'lucide-react-native/icons/sun';
import { ScrollView } from 'react-native';
import { IconButton } from '../components/common/IconButton';
import { Screen, screenStyles } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { Footnote } from '../components/wallet/Footnote';
import { PassDetailCard } from '../components/wallet/PassDetailCard';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { useFullBrightness } from '../hooks/useFullBrightness';
import { usePass } from '../hooks/usePasses';
import type { StackScreenProps } from '../navigation/routes';

export function PassViewScreen({
  navigation,
  route,
}: StackScreenProps<'PassView'>) {
  const bottomPadding = useBottomPadding();
  const pass = usePass(route.params.passId);
  useFullBrightness();
  if (!pass) {
    // The pass was just deleted, and this screen is closing.
    return <Screen />;
  }
  return (
    <Screen>
      <ScreenHeader title="Pass">
        <IconButton
          icon={Pencil}
          label="Edit pass"
          onPress={() => navigation.navigate('PassForm', { passId: pass.id })}
        />
      </ScreenHeader>
      <ScrollView
        tabIndex={0}
        contentContainerStyle={[screenStyles.content, bottomPadding]}
      >
        <PassDetailCard pass={pass} />
        <Footnote icon={Sun} text="Screen is at full brightness for scanning" />
      </ScrollView>
    </Screen>
  );
}
