import type {ComponentType} from 'react';
import type {ColorScheme} from '../../core/palette';

/** Interfaces of the device libraries. `src/native/` implements them for the phone. */

export interface Clock {
  getNow(): Date;
}

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export const SECRET_NAMES = ['brokerProfileKey', 'pairingCode'] as const;
export type SecretName = (typeof SECRET_NAMES)[number];

export interface SecretStore {
  /** Resolves to null only when no secret exists; a read error rejects. */
  getSecret(name: SecretName): Promise<string | null>;
  setSecret(name: SecretName, value: string): Promise<void>;
  deleteSecret(name: SecretName): Promise<void>;
}

/** The screen that a press on the notification opens. */
export type NotificationTarget = {kind: 'task' | 'broker'; id: string};

export type LocalNotification = {
  /** A second notification with the same id replaces the first. */
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
};

export interface Notifications {
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  display(notification: LocalNotification): Promise<void>;
  schedule(notification: LocalNotification, date: Date): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  /** Removes the notification, whether displayed or scheduled. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Also reports, once, a press that came before the subscription, such as one that launched the app. */
  subscribeToPresses(
    listener: (target: NotificationTarget) => void,
  ): () => void;
}

export interface BackgroundScheduler {
  /** Asks the system to run `task` about once a day while the app is in the background. */
  scheduleDaily(task: () => Promise<void>): Promise<void>;
}

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): void;
}

export interface ShareSheet {
  /** Resolves also when the user cancels. */
  shareText(content: {title: string; message: string}): Promise<void>;
}

export interface LinkOpener {
  /** Opens an https, tel or mailto URL; rejects when no app handles it. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export type Photo = {uri: string; width: number; height: number};

export type PhotoPickResult =
  | {status: 'picked'; photo: Photo}
  | {status: 'cancelled' | 'denied' | 'failed'};

export interface PhotoPicker {
  pickPhoto(): Promise<PhotoPickResult>;
}

/** In the photo's pixels. */
export type Frame = {left: number; top: number; width: number; height: number};
export type RecognizedLine = {text: string; frame?: Frame};

export interface TextRecognizer {
  recognizeLines(photo: Photo): Promise<RecognizedLine[]>;
}

/** Days are local calendar days, YYYY-MM-DD. */
export type DayPickerProps = {
  label: string;
  day: string;
  minimumDay: string;
  colorScheme: ColorScheme;
  onChange: (day: string) => void;
};

export type DeviceServices = {
  backgroundScheduler: BackgroundScheduler;
  clipboard: Clipboard;
  clock: Clock;
  DayPicker: ComponentType<DayPickerProps>;
  linkOpener: LinkOpener;
  notifications: Notifications;
  photoPicker: PhotoPicker;
  secretStore: SecretStore;
  shareSheet: ShareSheet;
  storage: KeyValueStorage;
  textRecognizer: TextRecognizer;
};
