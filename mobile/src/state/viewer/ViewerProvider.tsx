import { kindOf } from '@glassine/core/previews/kinds';
import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Viewer } from '../../screens/viewer/Viewer';
import { ThemeContext, themes } from '../../theme';
import { trackChosen } from '../player/playerSlice';
import { useAppDispatch } from '../store';
import { useWorkspaceHub } from '../workspaces/useWorkspace';
import { ViewerContext, type Viewing } from './useViewer';

export function ViewerProvider({ children }: PropsWithChildren): ReactNode {
  const dispatch = useAppDispatch();
  const hub = useWorkspaceHub();
  const [viewing, setViewing] = useState<Viewing | null>(null);

  const viewer = useMemo(
    () => ({
      open(next: Viewing) {
        const file = next.files.find(({ id }) => id === next.fileId);
        if (!file) return;
        Keyboard.dismiss();
        if (kindOf(file) === 'audio' && !next.panel) dispatch(trackChosen(file));
        else setViewing(next);
      },
    }),
    [dispatch],
  );

  const workspaceId = viewing?.files[0]?.workspaceId;
  useEffect(
    () => hub.onRemoved((id) => id === workspaceId && setViewing(null)),
    [hub, workspaceId],
  );

  // `inert` keeps a browser's keyboard out of the screens that the viewer covers.
  const covered: object | null = viewing && { 'aria-hidden': true, inert: true };
  return (
    <ViewerContext value={viewer}>
      <View collapsable={false} style={styles.screens} {...covered}>
        {children}
      </View>
      {viewing && (
        <ThemeContext value={themes.dark}>
          <Viewer key={viewing.fileId} viewing={viewing} onClosed={() => setViewing(null)} />
        </ThemeContext>
      )}
    </ViewerContext>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
