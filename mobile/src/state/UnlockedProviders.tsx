import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityProvider } from './activity/ActivityProvider';
import { BackgroundProvider } from './background/BackgroundProvider';
import { DownloadsProvider } from './downloads/DownloadsProvider';
import { ExportProvider } from './exporting/ExportProvider';
import { KeptProvider } from './kept/KeptProvider';
import { LibraryProvider } from './library/LibraryProvider';
import { PicturesProvider } from './previews/PicturesProvider';
import { SharingProvider } from './sharing/SharingProvider';
import { InPersonProvider } from './signatures/InPersonProvider';
import { TeamProvider } from './team/TeamProvider';
import { UploadsProvider } from './uploads/UploadsProvider';
import { ViewerProvider } from './viewer/ViewerProvider';

/** Outermost first: each may use the ones before it. */
const providers = [
  LibraryProvider,
  BackgroundProvider,
  InPersonProvider,
  KeptProvider,
  PicturesProvider,
  UploadsProvider,
  TeamProvider,
  DownloadsProvider,
  ExportProvider,
  SharingProvider,
  ActivityProvider,
  ViewerProvider,
];

/** The state that exists only while an account is unlocked. */
export function UnlockedProviders({ children }: PropsWithChildren): ReactNode {
  return providers.reduceRight((inner, Provider) => <Provider>{inner}</Provider>, children);
}
