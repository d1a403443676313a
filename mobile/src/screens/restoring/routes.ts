import type { Routes } from '../../navigation/types';
import { ResumeScreen } from './ResumeScreen';

export type RestoringParams = { Resume: undefined };

export const restoringRoutes: Routes<RestoringParams> = {
  Resume: { screen: ResumeScreen, path: 'settings/resume' },
};
