import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { Segments } from '../../components/controls/Segments';
import { Screen } from '../../components/screen/Screen';
import { clientsSegments } from '../../navigation/segments';
import type { ClientsSegment } from '../../navigation/types';
import { useOpenTab } from '../../navigation/useAppNavigation';
import { useUnreadByPlace } from '../../navigation/useUnreadByPlace';
import { useWorkspaces } from '../../state/workspaces/useWorkspace';
import { space, useIsWide } from '../../theme';
import { WorkspaceSwitcher } from '../workspaces/WorkspaceSwitcher';

interface Props {
  segment: ClientsSegment;
  /** Makes a new one: the add button on a phone, and a button by the title in a wide window. */
  create?: { label: string; onPress(): void };
  children: ReactNode;
}

/** The screen around each of the Clients lists. In a wide window the sidebar stands for the segments. */
export function ClientsFrame({ segment, create, children }: Props): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const hasOtherWorkspaces = useWorkspaces().length > 1;
  const openTab = useOpenTab();
  const unread = useUnreadByPlace();
  const options = clientsSegments.map((value) => ({
    value,
    badge: unread[value],
    label: t(`places.${value === 'requests' ? 'requestsShort' : value}`),
  }));
  const scroller = useRef<ScrollView>(null);

  function showChosen(): void {
    if (segment === clientsSegments.at(-1)) scroller.current?.scrollToEnd({ animated: false });
  }

  return (
    <Screen
      large
      fullWidth
      title={t(`places.${isWide ? segment : 'clients'}`)}
      eyebrow={hasOtherWorkspaces && !isWide && <WorkspaceSwitcher />}
      actions={isWide && create && <Button small {...create} />}
      floating={!isWide && create && <IconButton variant="add" icon="add" {...create} />}
      toolbar={
        !isWide && (
          <ScrollView
            ref={scroller}
            horizontal
            onContentSizeChange={showChosen}
            showsHorizontalScrollIndicator={false}
            alwaysBounceHorizontal={false}
            style={styles.scroller}
            contentContainerStyle={styles.scrolled}
          >
            <View style={styles.segments}>
              <Segments
                dots
                label={t('places.clients')}
                options={options}
                value={segment}
                onChange={(next) => openTab('Clients', { segment: next })}
              />
            </View>
          </ScrollView>
        )
      }
    >
      {children}
    </Screen>
  );
}

// The five do not fit across the narrowest phones, where they scroll a little.
const styles = StyleSheet.create({
  scroller: { marginHorizontal: -space.lg },
  scrolled: { flexGrow: 1, paddingHorizontal: space.lg },
  segments: { flexGrow: 1, minWidth: 340 },
});
