import type { Base64 } from '../bytes';
import type { Field, Spot } from './formats/fields';
import type { PlacedAnswer } from './formats/placedAnswers';
import type { Filled } from './formats/submission';
import type { Ink } from './handwriting/ink';
import type { LetteringOrder } from './handwriting/writing';

/** A field as the sender sees it while placing it. */
export interface FieldMark {
  field: Field;
  caption: string;
  /** For screen readers: the caption, and whose field it is. */
  label: string;
  color: string;
}

/** One person's turn at the signer's page, on the sender's device. */
export interface SigningView {
  mode: 'signing';
  /** A new one starts with nothing filled in. */
  turn: number;
  title: string;
  subtitle: string;
  /** Their own, in reading order. */
  fields: Field[];
  /** Everyone's, since each replaces the PDF's own box under it. */
  allFields: Field[];
  answers: PlacedAnswer[];
  scheme: 'light' | 'dark';
  /** The app's, by the names of the portal's style variables. */
  colors: Record<string, string>;
}

/** What the app asks the PDF frame to show. */
export type FrameView =
  | { mode: 'cover' }
  | SigningView
  | {
      mode: 'pages';
      label: string;
      /** Room to leave for controls that float over the frame. */
      insets?: { top: number; bottom: number };
      marks?: FieldMark[];
      answers?: PlacedAnswer[];
      /** The PDF's own boxes under these are not drawn. */
      replacing?: Field[];
      /** Whether the marks can be selected, moved and resized. */
      editable?: boolean;
      selectedId?: string | null;
    };

/** A phone's web view takes only text, so a document crosses in pieces of base64. */
export type ToFrame =
  | { type: 'piece'; offset: number; total: number; bytes: Base64 }
  | { type: 'view'; view: FrameView }
  /** The answers of `signed` could not be kept. */
  | { type: 'refused'; message: string }
  | { type: 'letter'; id: number; order: LetteringOrder };

export type FromFrame =
  | { type: 'ready' }
  | { type: 'looking'; spot: Spot }
  | { type: 'selected'; id: string | null }
  | { type: 'changed'; field: Field }
  | { type: 'removed'; id: string }
  | { type: 'signed'; turn: number; filled: Filled }
  | { type: 'declined'; turn: number }
  | { type: 'lettered'; id: number; ink: Ink | null };
