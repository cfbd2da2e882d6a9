/** What the app needs of a device. An entry file hands in the real services or stand-ins. */

import type { ComponentType } from 'react';

import type { OpenRepository } from './records/repository';

export type Unsubscribe = () => void;

export type AlarmTone = 'high' | 'medium' | 'low';
/** `key` is one beep, `refusal` a double beep, and `order` the chime of a new order. */
export type Sound = AlarmTone | 'key' | 'refusal' | 'order';

/** No call throws: with no sound, an alarm still has its light and its words. */
export interface AudioPort {
  /** Repeats a tone until `stop`, in place of any other. The tone already looping goes on. */
  loop(tone: AlarmTone): void;
  stop(): void;
  /** Plays a sound once, over any loop. An alarm tone gives one burst. */
  play(sound: Sound): void;
  /** From 0 to 1. */
  setVolume(volume: number): void;
}

/** No call throws. */
export interface HapticsPort {
  key(): void;
  refusal(): void;
}

/** Text is written as UTF-8. */
export type FileChunk = string | Uint8Array;

export interface OutgoingFile {
  name: string;
  mimeType: string;
  content: FileChunk | Iterable<FileChunk> | AsyncIterable<FileChunk>;
}

/** `shared` means that the share sheet opened or the download began. */
export type ShareResult = { outcome: 'shared' } | { outcome: 'kept'; path: string };

export interface PickedFile {
  name: string;
  /** Known before the file is read, so that a large one can be refused unread. */
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

/** Each call rejects when the device fails it. A user who cancels is no failure. */
export interface FilesPort {
  share(file: OutgoingFile): Promise<ShareResult>;
  /** Null if cancelled. Call it straight from a press: browsers open a picker only then. */
  pick(): Promise<PickedFile | null>;
  /** Opens the print dialog on a whole HTML document. */
  print(html: string): Promise<void>;
  /** A browser makes PDFs only in its print dialog, so there this opens that. */
  sharePdf(name: string, html: string): Promise<ShareResult>;
}

export interface SecretsPort {
  /** The PIN's salt, which is kept outside the database. Null if none is stored. */
  readSalt(): Promise<string | null>;
  writeSalt(salt: string): Promise<void>;
  /** The digest of the text's UTF-8 bytes, in lower-case hex. */
  sha256(text: string): Promise<string>;
  /** 128 random bits in hex, fit for an id or a salt. */
  randomId(): string;
}

export interface ClockPort {
  /** Milliseconds since 1970. It jumps when the device's time is set. */
  wallMs(): number;
  /** Whole milliseconds from an arbitrary start. It never goes back. */
  monotonicMs(): number;
  every(intervalMs: number, callback: () => void): Unsubscribe;
  after(delayMs: number, callback: () => void): Unsubscribe;
  isForeground(): boolean;
  onForegroundChange(listener: (foreground: boolean) => void): Unsubscribe;
}

export interface DeviceLocale {
  /** ISO 639 code, such as `es`. */
  language: string;
  /** ISO 3166 code, such as `MX`. */
  region: string | null;
  decimalMark: '.' | ',';
}

/** No call throws. */
export interface ScreenPort {
  /** Holds the screen on until the returned function is called. */
  keepAwake(): Unsubscribe;
  allowRotation(): void;
}

export interface HardwareKeysPort {
  /**
   * Reports each press of a keyboard or clicker once, named as `KeyboardEvent.key` names it
   * (`7`, `,`, `Enter`, `Backspace`, `PageDown`). Shortcuts, typing in a text field and keys that
   * work a control reached with Tab are left out. The listener returns true if it used the key.
   */
  subscribe(listener: (key: string) => boolean): Unsubscribe;
  /** Rendered once at the root, on a platform that gives keys only to a view. */
  Capture?: ComponentType;
}

/**
 * Whether this window may open the database. `insecureOrigin` is plain HTTP. `unavailable` is a
 * browser that gives the page no file storage, as some do in a private window.
 */
export type StorageAccess = 'granted' | 'openElsewhere' | 'insecureOrigin' | 'unavailable';

/** `declined`: the browser stores data but may clear it, as in a private window. */
export type Persistence = 'persistent' | 'declined' | 'insecureOrigin' | 'unavailable';

export interface StorageConditionsPort {
  /** Takes the database for this window until it closes. */
  claim(): Promise<StorageAccess>;
  /** After `openElsewhere`: resolves, with the claim held, once the other window has closed. */
  claimWhenFree(): Promise<void>;
  /** Some browsers ask the user first, so start-up must not wait for the answer. */
  requestPersistence(): Promise<Persistence>;
}

export interface DeviceServices {
  audio: AudioPort;
  haptics: HapticsPort;
  files: FilesPort;
  secrets: SecretsPort;
  clock: ClockPort;
  locale: DeviceLocale;
  screen: ScreenPort;
  hardwareKeys: HardwareKeysPort;
  storageConditions: StorageConditionsPort;
  appVersion: string;
}

export interface Services extends DeviceServices {
  openRepository: OpenRepository;
}
