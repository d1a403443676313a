import { systemClock } from '@glassine/core/clock';
import { saveInTurn, totalSize } from '@glassine/core/downloads/saveInTurn';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { DownloadJobsContext, StartJobContext, type DownloadJob, type StartJob } from './jobs';

export function DownloadsProvider({ children }: PropsWithChildren): ReactNode {
  const [jobs, setJobs] = useState<DownloadJob[]>([]);
  const [running] = useState(() => new Set<AbortController>());
  const lastId = useRef(0);

  const start = useCallback<StartJob>(
    async (title, downloads, save) => {
      const id = ++lastId.current;
      const controller = new AbortController();
      const cancel = (): void => controller.abort();
      const update = (changes: Partial<DownloadJob>): void =>
        setJobs((all) => all.map((job) => (job.id === id ? { ...job, ...changes } : job)));

      running.add(controller);
      setJobs((all) => [
        ...all,
        { id, title, doneBytes: 0, totalBytes: totalSize(downloads), cancel },
      ]);
      try {
        await saveInTurn(downloads, save, systemClock, {
          signal: controller.signal,
          onProgress: (doneBytes) => update({ doneBytes }),
          onFault: (fault) => update({ fault }),
        });
      } finally {
        running.delete(controller);
        setJobs((all) => all.filter((job) => job.id !== id));
      }
    },
    [running],
  );

  useEffect(() => () => running.forEach((controller) => controller.abort()), [running]);

  return (
    <StartJobContext value={start}>
      <DownloadJobsContext value={jobs}>{children}</DownloadJobsContext>
    </StartJobContext>
  );
}
