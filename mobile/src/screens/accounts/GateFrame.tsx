import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { makeStyles, radius, space, themes, useIsWide, useTheme } from '../../theme';
import { SleeveArt } from './SleeveArt';

const CYANOTYPE = { light: themes.light.colors.accent, dark: themes.dark.colors.onAccent };

/** The page of every step before the app. Wide windows always show the art, phones only `withArt`. */
export function GateFrame({
  withArt,
  children,
}: PropsWithChildren<{ withArt?: boolean }>): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const { colors, scheme } = useTheme();
  return (
    <SafeAreaView role="main" style={styles.page}>
      {isWide && (
        <View style={styles.panel}>
          <View style={styles.largeArt}>
            <SleeveArt ground={CYANOTYPE[scheme]} slipsIn={withArt} />
          </View>
        </View>
      )}
      <KeyboardAvoidingView behavior="padding" style={styles.side}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.column, isWide && styles.centred]}
        >
          {withArt && !isWide && (
            <View style={styles.art}>
              <SleeveArt ground={colors.page} slipsIn />
            </View>
          )}
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = makeStyles(({ colors, scheme }) => ({
  page: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  panel: {
    flex: 1,
    margin: space.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sheet,
    backgroundColor: CYANOTYPE[scheme],
  },
  largeArt: { width: '82%', maxWidth: 600, height: '82%' },
  side: { flex: 1 },
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    gap: space.lg,
    paddingHorizontal: space.xl,
    paddingVertical: space.lg,
  },
  centred: { justifyContent: 'center' },
  art: {
    flexGrow: 1,
    minHeight: 140,
    marginTop: space.xl,
    marginBottom: -space.lg,
    marginHorizontal: -space.xl,
  },
}));
