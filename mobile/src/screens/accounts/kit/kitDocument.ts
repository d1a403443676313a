import type { Bytes } from '@glassine/core/bytes';
import { i18n } from '../../../locales/i18n';

const NOTES = ['use', 'keep', 'lost'] as const;

export async function makeKitDocument(
  words: string[],
  email: string,
  serverUrl: string,
): Promise<Bytes> {
  const { buildKitPdf } = await import('@glassine/core/pdfTools');
  const t = i18n.getFixedT(null, 'accounts');
  return buildKitPdf({
    brand: i18n.t('appName'),
    title: t('kit.name'),
    facts: [
      { label: t('kitPdf.account'), value: email },
      { label: t('kitPdf.address'), value: serverUrl },
    ],
    wordsHeading: t('kit.words'),
    words,
    notes: NOTES.map((note) => ({
      heading: t(`kitPdf.${note}Heading`),
      body: t(`kitPdf.${note}Body`),
    })),
  });
}
