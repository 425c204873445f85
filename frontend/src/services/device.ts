import AsyncStorage from '@react-native-async-storage/async-storage';
import { noop } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { addNetworkStateListener } from 'expo-network';
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import { AppState } from 'react-native';
import { httpApi } from './http-api.ts';
import type { Services } from './services.ts';
import { sharePdf } from './share-pdf.ts';

const TOKEN_KEY = 'graat.token';

export function deviceServices(serverUrl: string): Services {
  return {
    connect: httpApi(serverUrl),
    storage: AsyncStorage,
    tokens: {
      read: () => getItemAsync(TOKEN_KEY),
      write: (token) =>
        setItemAsync(TOKEN_KEY, token, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
      erase: () => deleteItemAsync(TOKEN_KEY),
    },
    watchConnected(listener) {
      const watch = addNetworkStateListener(({ isConnected }) => listener(isConnected === true));
      return () => watch.remove();
    },
    watchForeground(listener) {
      const watch = AppState.addEventListener('change', (state) => listener(state === 'active'));
      return () => watch.remove();
    },
    sharePdf,
    buzz: (reason) =>
      void (reason === 'key' ? selectionAsync() : notificationAsync(NotificationFeedbackType.Success)).catch(
        noop,
      ),
    newId: randomUUID,
    clock: () => Date.now(),
    language: getLocales()[0].languageCode === 'nl' ? 'nl' : 'en',
  };
}
