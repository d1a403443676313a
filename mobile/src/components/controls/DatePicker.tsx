import type { ReactNode } from 'react';
import type { DatePickerProps } from '../../services/types/views';
import { useServices } from '../../services/useServices';

export function DatePicker(props: DatePickerProps): ReactNode {
  const { views } = useServices();
  return <views.DatePicker {...props} />;
}
