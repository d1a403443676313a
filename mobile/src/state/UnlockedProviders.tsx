import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityProvider } from './activity/ActivityProvider';
import { DownloadsProvider } from './downloads/DownloadsProvider';
import { LibraryProvider } from './library/LibraryProvider';
import { PlanProvider } from './plan/PlanProvider';
import { PicturesProvider } from './previews/PicturesProvider';
import { RequestsProvider } from './requests/RequestsProvider';
import { SharingProvider } from './sharing/SharingProvider';
import { SignaturesProvider } from './signatures/SignaturesProvider';
import { TeamProvider } from './team/TeamProvider';
import { UploadsProvider } from './uploads/UploadsProvider';
import { ViewerProvider } from './viewer/ViewerProvider';

/** Outermost first: each may use the ones before it. */
const providers = [
  LibraryProvider,
  PlanProvider,
  PicturesProvider,
  UploadsProvider,
  TeamProvider,
  DownloadsProvider,
  SharingProvider,
  RequestsProvider,
  SignaturesProvider,
  ActivityProvider,
  ViewerProvider,
];

/** The state that exists only while an account is unlocked. */
export function UnlockedProviders({ children }: PropsWithChildren): ReactNode {
  return providers.reduceRight((inner, Provider) => <Provider>{inner}</Provider>, children);
}
