import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { Pending } from '../../../components/feedback/Pending';
import { useScreenLayout } from '../../../components/screen/screenLayout';

/** All of a screen below its header, for a PDF or the reason that it did not load. */
export function PdfStage({
  query,
  children,
}: ComponentProps<typeof Pending> & { children: ReactNode }): ReactNode {
  const { top } = useScreenLayout();
  return (
    <View style={{ flex: 1, marginTop: top }}>
      {query.error ? <Pending query={query} /> : children}
    </View>
  );
}
