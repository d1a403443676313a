import type { StoreName } from '@glassine/core/rules/products';
import { Linking } from 'react-native';
import { toast } from '../../components/feedback/toast';

/** A phone hands these to the store's own app. */
const MANAGE_URLS: Record<StoreName, string> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

export function manageSubscription(store: StoreName): void {
  Linking.openURL(MANAGE_URLS[store]).catch(toast.error);
}
