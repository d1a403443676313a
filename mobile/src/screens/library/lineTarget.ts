import type { ViewStyle } from 'react-native';
import { radius, size, typography } from '../../theme';

const reach = (size.touch - (typography.detail.lineHeight ?? 0)) / 2;

/** Makes one line of small text tall enough for a thumb without taking more room. */
export const lineTarget: ViewStyle = {
  paddingVertical: reach,
  marginVertical: -reach,
  borderRadius: radius.thumbnail,
};
