import type { Locale } from '@vanity/core/locales/catalog';
import type { Timestamp } from '@vanity/core/rules/time';
import type { ComponentType } from 'react';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface LocalFile {
  /** Opaque to the app. A picked photo's handle stays valid across restarts until it is discarded. */
  handle: string;
  name: string;
  mimeType: string;
  byteCount: number;
}

export interface DeviceFiles {
  /** Resolves to null if the user cancels. */
  pickPhoto(): Promise<LocalFile | 'permission_denied' | null>;
  pickSpreadsheet(): Promise<LocalFile | null>;
  getPreviewUri(file: LocalFile): Promise<string>;
  /** Returns a multipart body with `file` as its `file` part. */
  createUploadBody(file: LocalFile): Promise<FormData>;
  discardFile(file: LocalFile): Promise<void>;
  saveFile(name: string, content: ArrayBuffer): Promise<void>;
}

export interface DevicePush {
  /** Resolves to null without permission. It prompts for permission only if `mayPrompt` is true. */
  getToken(mayPrompt: boolean): Promise<{ token: string; platform: 'ios' | 'android' } | null>;
  /** Also reports the notification that launched the app. Returns the function that unsubscribes. */
  watchOpenedNotifications(listener: (data: Record<string, unknown>) => void): () => void;
}

export interface PaymentPageProps {
  url: string;
  returnUrl: string;
  onReturn: () => void;
}

export interface DateTimePickerProps {
  label: string;
  locale: Locale;
  value: Timestamp;
  minimum: Timestamp;
  maximum: Timestamp;
  onChange: (value: Timestamp) => void;
  /** Called by a picker that is a dialog, when it closes. */
  onClose: () => void;
}

export interface Device {
  serverUrl: string;
  preferredLocale: Locale;
  storage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  files: DeviceFiles;
  push: DevicePush | null;
  /** Calls `listener` with the current state and each change. Returns the function that unsubscribes. */
  watchConnectivity(listener: (isOnline: boolean) => void): () => void;
  /** Applies the language's layout direction, reloading the app if the platform requires that. */
  applyLocale(locale: Locale): Promise<void>;
  shareLink(title: string, url: string): Promise<'shared' | 'copied'>;
  copyText(text: string): Promise<void>;
  reportError: ((error: Error, userId: string | null) => Promise<void>) | null;
  /** Calls `listener` for errors that are thrown outside rendering. */
  watchUncaughtErrors(listener: (error: unknown) => Promise<void>): void;
  PaymentPage: ComponentType<PaymentPageProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
