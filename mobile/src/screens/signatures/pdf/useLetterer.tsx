import type { Ink } from '@glassine/core/signatures/handwriting/ink';
import type { Letterer, LetteringOrder } from '@glassine/core/signatures/handwriting/writing';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../services/useServices';
import { useFrame } from './useFrame';

interface Job {
  id: number;
  order: LetteringOrder;
  finish(ink: Ink | null): void;
}

/**
 * Lettering needs a canvas, which a phone has only in a web view. Render `workshop` anywhere: it is
 * an unseen frame that loads at the first order.
 */
export function useLetterer(): { letter: Letterer; workshop: ReactNode } {
  const { PdfFrame } = useServices();
  const lastId = useRef(0);
  const [jobs, setJobs] = useState<Job[]>();
  const job = jobs?.[0];

  const { send, wiring } = useFrame((message) => {
    if (message.type !== 'lettered' || message.id !== job?.id) return;
    setJobs((waiting) => waiting?.filter((each) => each !== job));
    job.finish(message.ink);
  });

  useEffect(() => {
    if (job) send?.({ type: 'letter', id: job.id, order: job.order });
  }, [send, job]);

  return {
    letter: (order) =>
      new Promise((finish) => {
        const id = ++lastId.current;
        setJobs((waiting = []) => [...waiting, { id, order, finish }]);
      }),
    workshop: jobs && (
      <View aria-hidden style={styles.unseen}>
        <PdfFrame {...wiring} label="" inert />
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
