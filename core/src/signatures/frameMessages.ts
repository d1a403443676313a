import type { Base64 } from '../bytes';
import type { Field, Spot } from './formats/fields';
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

/** What the app asks the PDF frame to show. */
export type FrameView =
  | { mode: 'cover' }
  | {
      mode: 'pages';
      label: string;
      /** Room to leave for controls that float over the frame. */
      insets?: { top: number; bottom: number };
      marks?: FieldMark[];
      /** Whether the marks can be selected, moved and resized. */
      editable?: boolean;
      selectedId?: string | null;
    };

/** A phone's web view takes only text, so a document crosses in pieces of base64. */
export type ToFrame =
  | { type: 'piece'; offset: number; total: number; bytes: Base64 }
  | { type: 'view'; view: FrameView }
  | { type: 'letter'; id: number; order: LetteringOrder };

export type FromFrame =
  | { type: 'ready' }
  | { type: 'looking'; spot: Spot }
  | { type: 'selected'; id: string | null }
  | { type: 'changed'; field: Field }
  | { type: 'removed'; id: string }
  | { type: 'lettered'; id: number; ink: Ink | null };
