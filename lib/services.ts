import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';
import type { Entitlement, PlanId } from '@/domain/membership';
import type { TextLine } from '@/domain/order/types';

type Unsubscribe = () => void;

export interface IncomingImage {
  type: 'image';
  uri: string;
  fileName?: string | null;
  byteCount?: number | null;
}

/** What the user shared, pasted or picked. `unreadable` is a share that the system failed to deliver. */
export type IncomingContent = IncomingImage | { type: 'text'; text: string } | { type: 'unreadable' };

export interface TextRecognizer {
  recognizeText(imageUri: string): Promise<TextLine[]>;
}

export interface ShareReceiverProps {
  onShare(content: IncomingContent): void;
}

export interface PhotoPicker {
  pickImage(): Promise<IncomingImage | 'canceled' | 'denied'>;
  openSettings(): Promise<void>;
}

export interface ImageFiles {
  openImage(uri: string): Promise<Pick<Blob, 'size' | 'arrayBuffer'>>;
  /** Returns a URI that `TextRecognizer` can read. */
  saveDataUri(dataUri: string): string;
  /** Deletes the copies that the share and picker libraries made, and never the user's original. */
  deleteCopies(image: IncomingImage): void;
  /** Deletes the copies of imports that were interrupted in an earlier run. */
  deleteStaleCopies(): void;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** `pending` awaits approval and arrives later through `onChange`. */
export type PurchaseResult =
  { status: 'granted'; entitlement: Entitlement } | { status: 'pending' | 'refused' | 'unavailable' };
export type RestoreResult =
  { status: 'granted'; entitlement: Entitlement } | { status: 'nothingToRestore' | 'unavailable' };

/** Each method rejects when the billing service fails. */
export interface Billing {
  getEntitlement(): Promise<Entitlement>;
  purchase(plan: PlanId): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
  onChange(listener: (entitlement: Entitlement) => void): Unsubscribe;
}

export interface Clock {
  now(): Date;
  /** Calls `listener` when the local date may have changed. */
  onChange(listener: () => void): Unsubscribe;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on each change. */
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** The dependencies that an entry point passes to `App`. */
export interface Services {
  httpClient: AxiosInstance;
  textRecognizer: TextRecognizer;
  /** A component, because `expo-share-intent` delivers shares through a hook. It renders nothing. */
  ShareReceiver: ComponentType<ShareReceiverProps>;
  photoPicker: PhotoPicker;
  imageFiles: ImageFiles;
  secureStorage: SecureStorage;
  billing: Billing;
  clock: Clock;
  networkMonitor: NetworkMonitor;
}
