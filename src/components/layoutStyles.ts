import { StyleSheet } from 'react-native';
import { MAX_CONTENT_WIDTH, spacing } from '../constants/spacing';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
  },
  content: { paddingTop: 2 },
  spaced: { gap: 12 },
});
