import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../components/rows/ChoiceRow';
import { appearanceChosen, type AppearanceChoice } from '../../state/appearance';
import { useAppDispatch, useAppSelector } from '../../state/store';

const choices: AppearanceChoice[] = ['system', 'light', 'dark'];

export function AppearanceRow(): ReactNode {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const choice = useAppSelector((state) => state.appearance.choice);
  return (
    <ChoiceRow
      icon="contrast-outline"
      label={t('appearance.label')}
      options={choices.map((value) => ({ value, label: t(`appearance.${value}`) }))}
      value={choice}
      onChange={(next) => dispatch(appearanceChosen(next))}
    />
  );
}
