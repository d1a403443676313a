import type { ReactNode } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import type { toast as Sonner } from 'sonner-native';
import { Icon } from '../Icon';
import { isLocked } from '../lock';
import { openSheets } from '../sheet/layers';
import { createSharedList } from '../sheet/sharedList';
import { errorMessage } from './errorMessage';
import { ToastCard, type ToastOptions } from './ToastCard';

const errorsWhileLocked: (() => void)[] = [];

let sonner: typeof Sonner | undefined;

/** Those that were asked for before a browser had loaded the library. */
export const earlyToasts = createSharedList<() => void>();

/** The library is handed in, since importing it here would put Reanimated before Welcome. */
export function showToastsWith(library: typeof Sonner): void {
  sonner = library;
  for (const showOne of earlyToasts.entries()) showOne();
}

function show(message: string, icon: ReactNode, options: ToastOptions = {}): void {
  if (!sonner) return void earlyToasts.add(() => show(message, icon, options));
  const words = message + (options.description ?? '');
  const needsTime = options.action ?? options.onPress ?? words.length > 40;
  // The same words said twice replace each other.
  const id = options.id ?? words;
  const isBottomTaken = isLocked() || openSheets.entries().length > 0 || Keyboard.isVisible();
  sonner.custom(
    <ToastCard message={message} leading={icon} {...options} onDone={() => sonner?.dismiss(id)} />,
    {
      id,
      position: isBottomTaken ? 'top-center' : undefined,
      duration: needsTime ? 6000 : 3000,
    },
  );
  AccessibilityInfo.announceForAccessibility(message);
}

function showError(cause: unknown, options?: ToastOptions): void {
  const message = typeof cause === 'string' ? cause : errorMessage(cause);
  show(message, <Icon name="alert-circle" color="danger" />, options);
}

/** Toasts are drawn above the lock screen, and may hold names and photos, so none shows there. */
export const toast = {
  success(message: string, options?: ToastOptions): void {
    if (!isLocked()) show(message, <Icon name="checkmark-circle" color="success" />, options);
  },
  info(message: string, options?: ToastOptions): void {
    if (!isLocked()) show(message, <Icon name="information-circle" color="accent" />, options);
  },
  /** Takes the words to show, or whatever was thrown. */
  error(cause: unknown, options?: ToastOptions): void {
    if (isLocked()) errorsWhileLocked.push(() => showError(cause, options));
    else showError(cause, options);
  },
  /** For an error that is no longer true. */
  dismissError: (cause: unknown): void => void sonner?.dismiss(errorMessage(cause)),
  /** For a failure of the lock screen's own. */
  errorOnLock: (cause: unknown): void => showError(cause),
  dismissAll(): void {
    errorsWhileLocked.length = 0;
    sonner?.dismiss();
  },
  showErrorsWhileLocked(): void {
    for (const showOne of errorsWhileLocked.splice(0)) showOne();
  },
};
