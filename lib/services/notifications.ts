import type { Instant } from '@/core/dates/types';

/** "undetermined" means that the system will still show its prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined' | 'unsupported';

/** Android lets the user silence each of these by itself. */
export type NoticeChannel = 'reminders' | 'morning';

/** One local notification. */
export interface Notice {
  readonly id: string;
  readonly at: Instant;
  readonly title: string;
  readonly body: string;
  /** The route that a tap opens. */
  readonly path: string;
  readonly channel: NoticeChannel;
}

/** The user's test, which belongs to no reminder. */
export const TEST_NOTICE_ID = 'test';

export type SettingsPage = 'app' | 'notifications' | 'channel' | 'battery';

export interface Notifications {
  /** A browser can notify only while the page is open. */
  readonly reach: 'always' | 'while-open';
  /** How many notifications the system keeps waiting. */
  readonly limit: number;
  /** How many morning notifications may wait, where those on show would crowd out a reminder. */
  readonly mostMornings?: number;
  /** Takes away every morning notification on show but the latest. */
  dismissOldMornings?(): Promise<void>;
  /** How the user has set reminders to come, apart from the permission. A browser does not tell. */
  loudness?(): Promise<'loud' | 'silent' | 'off'>;
  /** Opens a page of the system's settings. Missing in a browser. */
  openSettings?: (page: SettingsPage) => Promise<void>;
  /** Comes before `requestPermission`: Android 13 shows no prompt until a channel exists. */
  nameChannels(names: Record<NoticeChannel, string>): Promise<void>;
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Only where the permission can change while the app stays in front. Returns the way to stop. */
  onPermissionChange?(listener: () => void): () => void;
  pending(): Promise<Notice[]>;
  /** Replaces a waiting notification that has the same id. */
  schedule(notice: Notice): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Cancels all that wait, and takes away those on show. */
  cancelAll(): Promise<void>;
  /** Also reports the tap that started the app. Returns the way to stop. */
  onTap(listener: (path: string) => void): () => void;
}
