import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { Checkbox } from '../../../components/controls/Checkbox';
import { toast } from '../../../components/feedback/toast';
import { useSession } from '../../../state/accounts/useSession';
import { GateStep } from '../GateStep';
import { SignOutLink } from '../SignOutLink';
import { KitContents } from './KitContents';

export function FirstKitStep(): ReactNode {
  const { t } = useTranslation(['accounts', 'common']);
  const session = useSession();
  const [saved, setSaved] = useState(false);
  const confirmKit = useMutation({
    mutationFn: () => session.confirmKit(),
    onError: (error) => toast.error(error),
  });

  return (
    <GateStep
      title={t('kit.title')}
      message={t('kit.message')}
      corner={<SignOutLink />}
      footer={
        <>
          <Checkbox label={t('kit.saved')} value={saved} onChange={setSaved} />
          <Button
            label={t('common:continue')}
            disabled={!saved}
            busy={confirmKit.isPending}
            onPress={confirmKit.mutate}
          />
        </>
      }
    >
      <KitContents />
    </GateStep>
  );
}
