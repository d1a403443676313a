import type { ComponentType, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { IconName } from '../../components/Icon';

export interface MenuItem {
  label: string;
  icon?: IconName;
  checked?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  /** A line parts it from the entries above. Android's menus draw none. */
  startsGroup?: boolean;
  onSelect(): void;
}

export interface MenuProps {
  label: string;
  items: MenuItem[];
  /**
   * With `press`, the children are the face of a button and handle no presses themselves.
   * With `context` they keep their presses, and a long press or a right-click opens the menu.
   */
  trigger?: 'press' | 'context';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export interface DatePickerProps {
  label: string;
  value: Date | undefined;
  /** For a phone's button, while there is no day. */
  placeholder?: string;
  minimum?: Date;
  /** Gives a moment within the chosen local day. */
  onChange(day: Date): void;
  /** What was typed is blank, or is no day. Without this, the field goes back to `value`. */
  onNoDay?(isBlank: boolean): void;
}

export interface WebViewProps {
  label: string;
  /** `html` is untrusted, so it gets no scripts, network or navigation. `url` is a page of ours. */
  source: { html: string } | { url: string };
}

export interface BlurhashProps {
  hash: string;
}

export interface TileImageProps {
  url: string;
  fit?: 'cover' | 'fill';
  /** The point that cropping keeps in view, in percentages. */
  position?: { left: string; top: string };
  fadeMs?: number;
  onError?(): void;
}

/** The views that a browser draws in its own way. WebView and the pictures fill their parent. */
export interface Views {
  Menu: ComponentType<MenuProps>;
  DatePicker: ComponentType<DatePickerProps>;
  WebView: ComponentType<WebViewProps>;
  Blurhash: ComponentType<BlurhashProps>;
  TileImage: ComponentType<TileImageProps>;
  /** Draws its children above any open sheet. */
  TopLayer: ComponentType<{ children: ReactNode }>;
}
