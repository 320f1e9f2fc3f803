import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type Unsubscribe = () => void;

/** `undetermined`: the system prompt can be shown. `denied`: only the system settings can grant it. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

/** Keychain or Keystore. Keys match `[\w.-]+`, and values stay under 2 KB. */
export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  clear(): Promise<void>;
}

/** Unencrypted. Personal data goes through `openEncryptedStorage`. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** AES-256-GCM with one key. A ciphertext is the base64 of nonce, encrypted bytes and tag. */
export interface CipherKey {
  encrypt(plaintext: string, associatedData: string): Promise<string>;
  /** Rejects when `ciphertext` is malformed or does not match the key or `associatedData`. */
  decrypt(ciphertext: string, associatedData: string): Promise<string>;
}

export interface Cipher {
  /** Returns a random key in base64. */
  generateKey(): Promise<string>;
  importKey(encodedKey: string): Promise<CipherKey>;
}

export interface ExportedFile {
  /** With its extension, such as `Antrag.pdf`. */
  fileName: string;
  mimeType: 'application/pdf' | 'application/json';
  bytes: Uint8Array;
}

export interface Files {
  /** Opens the share sheet and then deletes the temporary copy. The system does not report a cancellation. */
  shareFile(file: ExportedFile): Promise<void>;
  /** Writes `file` to a directory that the user picks. */
  saveFile(file: ExportedFile): Promise<'saved' | 'cancelled'>;
  /** Deletes the copies left by a process that was killed while sharing. */
  deleteTemporaryFiles(): Promise<void>;
}

/** A modal picker, open while it is mounted. Inside a bottom sheet, render it among the sheet's children. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. `onConfirm` receives the same format. */
  initialValue: string;
  /** `YYYY-MM-DD`, inclusive. */
  minimumDate?: string;
  maximumDate?: string;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  /** The app's language, such as `de`. */
  language: string;
  onConfirm(value: string): void;
  onCancel(): void;
}

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface MapPin extends Coordinates {
  id: string;
  title: string;
}

/** The map frames all pins and `userPosition`. */
export interface PinMapProps {
  pins: readonly MapPin[];
  selectedPinId?: string | null;
  userPosition?: (Coordinates & { title: string }) | null;
  onPinPress(pinId: string): void;
  style?: StyleProp<ViewStyle>;
}

export type PositionResult =
  { status: 'granted'; coordinates: Coordinates } | { status: 'denied' } | { status: 'unavailable' };

export interface Location {
  /** Asks for the foreground permission when needed. Never rejects. */
  requestPosition(): Promise<PositionResult>;
}

export interface Haptics {
  playTick(): void;
  playSuccess(): void;
}

export interface ScheduledReminder {
  id: string;
  triggerAt: Date;
  /** `title` and `body` appear on the lock screen, so they hold no name and no health text. */
  title: string;
  body: string;
  /** The app link that a tap opens, without the scheme, such as `/application`. */
  linkPath: string;
}

export interface Notifications {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Replaces all pending reminders with the soonest 64 of `reminders` that lie in the future. */
  replaceReminders(reminders: readonly ScheduledReminder[]): Promise<void>;
  /** Reports each tap once, including the tap that launched the app. */
  addTapListener(listener: (linkPath: string) => void): Unsubscribe;
  /** The APNs or FCM token, or null without permission or push credentials. */
  getPushToken(): Promise<{ platform: 'ios' | 'android'; token: string } | null>;
}

export interface AppLock {
  /** Whether the phone has biometrics or a passcode. */
  isAvailable(): Promise<boolean>;
  /** `unavailable`: the phone's passcode has been removed, so no attempt can succeed. */
  authenticate(prompt: {
    message: string;
    cancelLabel: string;
  }): Promise<'success' | 'failed' | 'unavailable'>;
  /** Hides the app's content in the app switcher. On Android this also blocks screenshots. */
  setPreviewHidden(isHidden: boolean): Promise<void>;
}

export interface Network {
  /** Calls `listener` with the current state and on every change. */
  addListener(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** `inactive`: visible but not in focus, as behind a system prompt on iOS. */
export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppState {
  addListener(listener: (status: AppStatus) => void): Unsubscribe;
}

export interface Locale {
  /** The phone's language codes in order of preference, such as `['de', 'en']`. */
  getLanguageCodes(): string[];
}

/** Each method rejects when the phone cannot handle the request, such as a call on a tablet. */
export interface Browser {
  /** Opens an `http(s)` URL in the in-app browser and a `mailto` URL in the mail app. */
  openUrl(url: string): Promise<void>;
  callPhoneNumber(phoneNumber: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface CrashReporter {
  /** False in a build without a DSN. */
  isAvailable: boolean;
  /** Reporting is off at every launch until this is called with true. */
  setEnabled(isEnabled: boolean): void;
  reportError(error: unknown): void;
}

/** Everything that depends on the device. The entry file passes an implementation to `createApp`. */
export interface DeviceAdapters {
  secureStore: SecureStore;
  keyValueStore: KeyValueStore;
  cipher: Cipher;
  createUuid(): string;
  /** The model, such as `iPhone 15`, never the name that the owner gave the phone. */
  deviceName: string;
  files: Files;
  shareText(message: string): Promise<void>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Null in an Android build without a Google Maps key. */
  PinMap: ComponentType<PinMapProps> | null;
  location: Location;
  haptics: Haptics;
  notifications: Notifications;
  appLock: AppLock;
  network: Network;
  appState: AppState;
  locale: Locale;
  browser: Browser;
  crashReporter: CrashReporter;
}
