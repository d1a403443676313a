import type { Bytes } from '@glassine/core/bytes';
import { saveFromMemory } from '@glassine/core/downloads/browser/savers';
import { bytesDownload } from '@glassine/core/downloads/download';
import { PDF_TYPE } from '@glassine/core/signatures/formats/document';
import type { Signing } from '@glassine/core/signatures/signerVisit';
import { downloadOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import { needsBrowser, OpenInBrowser } from '../downloads/OpenInBrowser';
import { Button } from '../kit/Button';
import { IconButton } from '../kit/IconButton';
import { toast } from '../kit/toast';
import { useAction } from '../kit/useAction';
import { signatures as text } from '#words/signatures';

type Look = 'primary' | 'secondary' | 'icon';

interface Props {
  label: string;
  name: string;
  look: Look;
  make: () => Bytes | Promise<Bytes>;
}

export function PdfDownload({ label, name, look, make }: Props): JSX.Element {
  const [isAsking, setAsking] = useState(false);
  const { run, busy, error } = useAction(async () => {
    setAsking(needsBrowser.value);
    if (needsBrowser.value) return;
    await saveFromMemory(window, bytesDownload({ name, mimeType: PDF_TYPE }, await make()), {});
    toast(text.saved(name));
  });
  useEffect(() => {
    if (error) toast(error);
  }, [error]);

  const button = { icon: downloadOutline, onClick: () => run() };
  return (
    <>
      {look === 'icon' ? (
        <IconButton {...button} label={label} />
      ) : (
        <Button {...button} wide variant={look} busy={busy}>
          {label}
        </Button>
      )}
      {isAsking && <OpenInBrowser onClose={() => setAsking(false)} onStay={run} />}
    </>
  );
}

export function OriginalDownload({ signing, look }: { signing: Signing; look: Look }): JSX.Element {
  return (
    <PdfDownload
      label={text.downloadOriginal}
      name={signing.fileName}
      look={look}
      make={() => signing.original}
    />
  );
}
