import { createContext } from 'react';
import { createSharedList } from './sharedList';

/** The ids of the modals on screen, lowest first. */
export const layers = createSharedList<string>();

/** Leaves out a sheet that is on its way off the screen. */
export const openSheets = createSharedList<string>();

/** The id of the layer that a component is in. The screens themselves are in none. */
export const LayerContext = createContext<string | undefined>(undefined);
