import type { Page } from '@playwright/test';

export const pickOf = (page: Page, number: number) =>
  page
    .getByRole('group', { name: `DSC_${4100 + number}.jpg` })
    .getByRole('button', { name: /^Pick for / });

export const barOf = (page: Page) => page.getByRole('region', { name: 'Your selection' });
