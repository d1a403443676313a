// The native halves of expo-file-system's uploads and of react-native-background-actions.
import { AppRegistry, AppState, NativeModules } from 'react-native';
import { FileSystemUploadTask } from '../../node_modules/expo-file-system/mocks/FileSystem';
import { transport } from './realServer';

/** As FileSystemUploadTask: it reads its file when its turn comes, and resolves with any status. */
export function nativeUploads() {
  const waiting = new Map<
    object,
    { sessionType: string; send(): Promise<() => void>; cancel(): void }
  >();
  const sent: string[] = [];
  Object.assign(FileSystemUploadTask.prototype, {
    start(url: string, file: any, { httpMethod: method, headers, sessionType }: any) {
      return new Promise((resolve, reject) => {
        async function send() {
          const reply = await transport.text({ url, method, headers, body: file.bytesSync() });
          sent.push(url);
          return () => resolve({ ...reply, headers: {} });
        }
        waiting.set(this, {
          sessionType,
          send,
          cancel: () => reject(new Error('Upload was cancelled')),
        });
      });
    },
    cancel() {
      waiting.get(this)?.cancel();
      waiting.delete(this);
    },
  });
  return {
    sessions: () => [...waiting.values()].map(({ sessionType }) => sessionType),
    /** The address of each upload that has reached the server. */
    sent,
    /** Sends what is waiting. The app hears of it only when the returned function is called. */
    async send(most = Infinity) {
      const tasks = [...waiting].slice(0, most).map(([key, task]) => (waiting.delete(key), task));
      const replies = await Promise.all(tasks.map((task) => task.send()));
      return () => replies.forEach((reply) => reply());
    },
  };
}

/** As BackgroundActionsModule: `start` resolves before the service runs its task, and is refused out of sight. */
export function nativeService() {
  const service = { notification: null as any, isRefused: false };
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  Object.assign(NativeModules.RNBackgroundActions, {
    async start(options: any) {
      if (service.isRefused || AppState.currentState !== 'active')
        throw new Error('ForegroundServiceStartNotAllowedException');
      setTimeout(() => {
        service.notification = options;
        void register.mock.calls.find(([name]) => name === options.taskName)![1]()(options);
      });
    },
    updateNotification: async (options: any) => void (service.notification = options),
    stop: async () => void (service.notification = null),
  });
  return service;
}
