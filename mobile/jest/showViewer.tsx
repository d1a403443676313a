import type { FileItem } from '@glassine/core/library/item';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Button } from '../src/components/controls/Button';
import { PlayerBar } from '../src/screens/player/PlayerBar';
import type { Downloads } from '../src/services/types/downloads';
import { DownloadsProvider } from '../src/state/downloads/DownloadsProvider';
import { useViewer } from '../src/state/viewer/useViewer';
import { ViewerProvider } from '../src/state/viewer/ViewerProvider';
import { renderWithApp } from './renderWithApp';
import { testServices } from './services';

export const press = (name: string) =>
  act(async () => fireEvent.press(screen.getAllByRole('button', { name })[0]!));

function Opener({ files }: { files: FileItem[] }) {
  const { open } = useViewer();
  return <Button label="Open" onPress={() => open({ files, fileId: files[0]!.id })} />;
}

/** Opens the first of these files as a tap on its tile would. */
export async function showViewer(files: FileItem[], downloads: Partial<Downloads> = {}) {
  const shown = await renderWithApp(
    <DownloadsProvider>
      <ViewerProvider>
        <Opener files={files} />
        <PlayerBar />
      </ViewerProvider>
    </DownloadsProvider>,
    {
      library: { items: files },
      services: { downloads: { ...testServices().downloads, ...downloads } },
    },
  );
  await press('Open');
  return shown;
}
