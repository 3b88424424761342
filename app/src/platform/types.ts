/** What each module here and its `.web` twin must offer. */

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  erase(): Promise<void>;
}

export interface Connectivity {
  /** Starts telling React Query's `onlineManager` whether `healthUrl` answers. */
  watch(healthUrl: string): void;
  recheck(): void;
}

export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface Sharing {
  /** A browser with no share sheet copies the text instead. */
  text(message: string): Promise<'shared' | 'copied'>;
  /** The share sheet on a phone, a download on the web. */
  file(file: TextFile): Promise<void>;
  /** A PDF to share on a phone, the print dialog on the web. Escape users' text in `html`. */
  pdf(html: string): Promise<void>;
}

export interface AddressBar {
  /** The server that served the app, if one did. */
  origin: string | null;
  /** Drops the link to the open screen, which means nothing to another account or institute. */
  clear(): void;
}

/** The bytes of a file that the document picker returned. */
export type ReadPicked = (picked: { uri: string; file?: Blob }) => Promise<ArrayBuffer>;

export interface Handover {
  open(link: string): Promise<void>;
  /** Gives up, when there turns out to be nothing to send. */
  abandon(): void;
}

export interface OtherApps {
  /** Call it during the tap itself: a browser allows no new tab later. Null if it allows none. */
  prepare(channel: 'whatsapp' | 'sms'): Handover | null;
  call(phone: string): Promise<void>;
}

export type AlertPermission = 'granted' | 'denied' | 'unasked' | 'unavailable';

export interface DeviceAlerts {
  permission(): Promise<AlertPermission>;
  ask(): Promise<void>;
  /** Null where the app cannot open the settings in which a refusal is undone. */
  openSettings: (() => Promise<void>) | null;
  show(title: string, body: string): Promise<void>;
}
