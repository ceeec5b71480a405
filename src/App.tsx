import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DialogHost } from './components/common/DialogHost';
import { ToastHost } from './components/common/ToastHost';
import { AppProvider } from './context/AppContext';
import { ThemeProvider } from './context/ThemeProvider';
import { WalletProvider } from './context/WalletContext';
import { AppNavigator } from './navigation/AppNavigator';
import type { Services } from './services';

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <services.SafeAreaProvider>
        <AppProvider services={services}>
          <WalletProvider>
            <ThemeProvider>
              <AppNavigator />
              <ToastHost />
              <DialogHost />
            </ThemeProvider>
          </WalletProvider>
        </AppProvider>
      </services.SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
