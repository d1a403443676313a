import type { DeviceToken, PushTarget } from '@glassine/core/api/contracts/notifications';

export type PushPermission = 'granted' | 'denied' | 'undetermined' | 'unavailable';

export interface ReceivedPush {
  target: PushTarget;
  /** False when it arrived with the app in front, where the system shows nothing. */
  tapped: boolean;
}

export interface Push {
  permission(): Promise<PushPermission>;
  /** Asks for permission if it has not been decided. Null when it is refused. */
  register(): Promise<DeviceToken | null>;
  /** Ends pushes from this side, for when the server cannot be told, and clears those on show. */
  unregister(): Promise<void>;
  /** A tap that came before anyone listened, as at a cold start, goes to the first listener. */
  onReceive(listener: (push: ReceivedPush) => void): () => void;
  /** The count on the app's icon. */
  setBadge(count: number): Promise<void>;
}
