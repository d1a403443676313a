import type {
  Push,
  PushPermission,
  ReceivedPush,
} from '@glassine/mobile/src/services/types/notifications';

export interface FakePush extends Push {
  /** Every token that `register` has handed out since `unregister`. */
  readonly tokens: string[];
  state: PushPermission;
  /** What the person will answer when asked for permission. */
  answer: 'granted' | 'denied';
  badge: number;
  emit(push: ReceivedPush): void;
}

export function createFakePush(): FakePush {
  const token = `fake-device-${Math.random().toString(36).slice(2)}`;
  const listeners = new Set<(push: ReceivedPush) => void>();
  const waitingTaps: ReceivedPush[] = [];

  const fake: FakePush = {
    tokens: [],
    state: 'undetermined',
    answer: 'granted',
    badge: 0,
    permission: async () => fake.state,
    async register() {
      if (fake.state === 'undetermined') fake.state = fake.answer;
      if (fake.state !== 'granted') return null;
      fake.tokens.push(token);
      return { platform: 'fcm', token };
    },
    async unregister() {
      fake.tokens.length = 0;
    },
    onReceive(listener) {
      listeners.add(listener);
      waitingTaps.splice(0).forEach(listener);
      return () => listeners.delete(listener);
    },
    async setBadge(count) {
      fake.badge = count;
    },
    emit(push) {
      if (push.tapped && listeners.size === 0) waitingTaps.push(push);
      for (const listener of listeners) listener(push);
    },
  };
  return fake;
}
