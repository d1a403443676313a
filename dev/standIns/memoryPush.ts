import type { PushMessage } from '@glassine/core/api/contracts/notifications';
import type {
  PushOutcome,
  PushSender,
  PushSenders,
} from '@glassine/server/adapters/push/pushSender';

export interface MemoryPush extends PushSenders {
  /** What was accepted, oldest first. */
  readonly sent: (PushMessage & { token: string })[];
  /** How the push service answers from now on. */
  answerWith(outcome: PushOutcome): void;
}

export function createMemoryPush(onPush?: (message: PushMessage) => void): MemoryPush {
  const sent: MemoryPush['sent'] = [];
  let answer: PushOutcome = { status: 'sent' };
  const sender: PushSender = {
    accepts: () => true,
    async send(token, message) {
      if (answer.status === 'sent') {
        sent.push({ ...message, token });
        onPush?.(message);
      }
      return answer;
    },
  };
  return {
    apns: sender,
    fcm: sender,
    web: { ...sender, publicKey: '' },
    sent,
    answerWith(outcome) {
      answer = outcome;
    },
  };
}
