import type { Found } from '@glassine/core/search/searchStudio';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useShowInLibrary } from '../library/useShowInLibrary';

export function useOpenResult(): (found: Found) => void {
  const navigation = useAppNavigation();
  const showInLibrary = useShowInLibrary();
  return useCallback(
    (found) => {
      Keyboard.dismiss();
      switch (found.kind) {
        case 'clients':
        case 'people':
          return navigation.navigate('Client', { id: found.client.id });
        case 'galleries':
          return navigation.navigate('Gallery', { id: found.gallery.id });
        case 'sections':
          return navigation.navigate('Gallery', {
            id: found.gallery.id,
            sectionId: found.section.id,
          });
        case 'links':
          return navigation.navigate('Link', { id: found.link.id });
        case 'requests':
          return navigation.navigate('FileRequest', { id: found.request.id });
        case 'signatures':
          return navigation.navigate('Signature', { id: found.request.id });
        case 'files':
          return showInLibrary(found.item);
      }
    },
    [navigation, showInLibrary],
  );
}
