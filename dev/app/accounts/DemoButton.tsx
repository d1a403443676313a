import { Button } from '@glassine/mobile/src/components/controls/Button';
import { toast } from '@glassine/mobile/src/components/feedback/toast';
import { useServices } from '@glassine/mobile/src/services/useServices';
import { useSession } from '@glassine/mobile/src/state/accounts/useSession';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { enterDemo, mailUrl } from './enterDemo';

/** Shown only where there is a dev mailbox, which the tests' server does not have. */
export function DemoButton(): ReactNode {
  const services = useServices();
  const session = useSession();
  const hasMailbox = useQuery({
    queryKey: ['devMailbox'],
    queryFn: async () => (await fetch(mailUrl(services.serverUrl), { method: 'HEAD' })).ok,
    meta: { public: true },
  });
  const enter = useMutation({
    mutationFn: () => enterDemo(session, services),
    onError: (error) => toast.error(error),
  });

  if (!hasMailbox.data) return null;
  return (
    <Button
      variant="plain"
      icon="sparkles-outline"
      label="Open the demo studio"
      busy={enter.isPending}
      onPress={enter.mutate}
    />
  );
}
