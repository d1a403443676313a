import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '../../components/Stack';
import { space, useIsWide } from '../../theme';

export const WIDE_COVER_HEIGHT = 380;

interface Props {
  document: ReactNode;
  children: ReactNode;
}

/** Puts the children under the document on a phone, and beside it in a wide window. */
export function BesideDocument({ document, children }: Props): ReactNode {
  const isWide = useIsWide();
  return (
    <Stack style={isWide && styles.columns}>
      <Stack gap="lg" grow={isWide}>
        {document}
      </Stack>
      <Stack style={isWide && styles.rest}>{children}</Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-start', paddingTop: space.lg },
  rest: { flex: 1.25 },
});
