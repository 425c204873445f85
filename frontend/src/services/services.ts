import type { Api, Language } from '@graat/domain';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Calls a listener on each change, until the function that it gives is called. */
type Watch = (listener: (isSo: boolean) => void) => () => void;

/** Everything outside the app's own code. An entry point hands these to the root component. */
export interface Services {
  /** A client for one token, so that no request can ever go out under the next user's. */
  connect(token: string | null, language: () => Language): Api;
  storage: KeyValueStore;
  tokens: { read(): Promise<string | null>; write(token: string): Promise<void>; erase(): Promise<void> };
  watchConnected: Watch;
  watchForeground: Watch;
  sharePdf(invoice: { id: string; fileName: string; html: string }, api: Api): Promise<void>;
  buzz(reason: 'key' | 'saved'): void;
  newId(): string;
  /** The phone's own clock, which may be wrong. */
  clock(): number;
  language: Language;
}
