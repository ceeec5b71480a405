import { useNavigation, useScrollToTop } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, type ComponentRef } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Screen, screenStyles } from '../components/common/Screen';
import { TabHeader } from '../components/common/ScreenHeader';
import { Skeleton, SkeletonBlock } from '../components/common/Skeleton';
import { Footnote } from '../components/wallet/Footnote';
import { PASS_CARD_HEIGHT, PassCard } from '../components/wallet/PassCard';
import { useFeedback } from '../context/AppContext';
import { useWallet } from '../context/WalletContext';
import { MAX_PASS_COUNT, sortPasses } from '../domain/passes';
import { useToday } from '../hooks/useDevice';
import { usePasses } from '../hooks/usePasses';
import { ILLUSTRATIONS } from '../styles/illustrations';

function WalletContent({ onAddPass }: { onAddPass(): void }) {
  const { store, loadValue } = useWallet();
  const { status, value: passes } = useStore(store);
  const today = useToday();
  if (status === 'loading') {
    return (
      <Skeleton>
        <SkeletonBlock height={PASS_CARD_HEIGHT} />
      </Skeleton>
    );
  }
  if (status === 'failed') {
    return (
      <EmptyState
        illustration={ILLUSTRATIONS.lakeDusk}
        title="Can't open your wallet"
        message="This phone's secure storage couldn't be read. Your passes weren't changed."
        actionLabel="Retry"
        onAction={loadValue}
      />
    );
  }
  if (passes.length === 0) {
    return (
      <EmptyState
        illustration={ILLUSTRATIONS.ridgeDay}
        title="No passes yet"
        message="Add your annual pass and show it at the gate, even without signal."
        actionLabel="Add pass"
        onAction={onAddPass}
      />
    );
  }
  return (
    <>
      {sortPasses(passes, today).map(pass => (
        <PassCard key={pass.id} pass={pass} />
      ))}
      <Footnote
        icon={Lock}
        text="Stored only on this phone. Works without signal."
      />
    </>
  );
}

export function WalletScreen() {
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const passCount = usePasses().length;
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useScrollToTop(scrollRef);

  function openPassForm() {
    if (passCount >= MAX_PASS_COUNT) {
      showToast({
        message: `Your wallet holds up to ${MAX_PASS_COUNT} passes. Delete one to add another.`,
      });
    } else {
      navigation.navigate('PassForm');
    }
  }

  return (
    <Screen>
      <TabHeader title="Wallet">
        {passCount > 0 && (
          <Button label="Add pass" icon={Plus} onPress={openPassForm} />
        )}
      </TabHeader>
      <ScrollView ref={scrollRef} contentContainerStyle={screenStyles.content}>
        <WalletContent onAddPass={openPassForm} />
      </ScrollView>
    </Screen>
  );
}
