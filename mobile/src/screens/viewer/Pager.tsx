import type { FileItem } from '@glassine/core/library/item';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';
import Gallery, { type GalleryRef } from 'react-native-awesome-gallery';
import { useStage } from './stageContext';
import { ViewerPage } from './ViewerPage';

interface Props {
  ref: Ref<GalleryRef>;
  files: readonly FileItem[];
  initialIndex: number;
  /** Neighbours wait until the first photo has finished growing. */
  hasNeighbours: boolean;
  onIndexChange(index: number): void;
}

const renderPage = ({ item }: { item: FileItem }): ReactElement => <ViewerPage file={item} />;

/** The library only turns the pages: its zoom cannot follow a wheel, nor its dismissal a tile. */
export function Pager({ files, hasNeighbours, ...props }: Props): ReactNode {
  const { size, isZoomed } = useStage();
  return (
    <Gallery
      data={files as FileItem[]}
      renderItem={renderPage}
      containerDimensions={size}
      numToRender={hasNeighbours ? 3 : 1}
      swipeEnabled={!isZoomed}
      pinchEnabled={false}
      doubleTapEnabled={false}
      disableVerticalSwipe
      disableSwipeUp
      style={styles.pager}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pager: { backgroundColor: 'transparent' } });
