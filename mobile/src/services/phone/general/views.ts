import { Fragment } from 'react';
import type { GeneralServices } from '../../types/general';
import { Blurhash } from './Blurhash';
import { DatePicker } from './DatePicker';
import { Menu } from './Menu';
import { TileImage } from './TileImage';
import { WebView } from './WebView';

export const views: GeneralServices['views'] = {
  Menu,
  DatePicker,
  WebView,
  Blurhash,
  TileImage,
  TopLayer: Fragment,
};
