import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../constants/spacing';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useFormatter } from '../hooks/useFormatter';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layoutStyles } from './layoutStyles';
import { Column, Row } from './Flex';

interface StackHeaderProps {
  title: string;
  caption?: string;
  /** Spans the window, to line up with a photo grid. */
  isFullWidth?: boolean;
  /** The header's buttons. */
  children?: ReactNode;
}

export function StackHeader({
  title,
  caption,
  isFullWidth,
  children,
}: StackHeaderProps): ReactElement {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  return (
    <Row style={[layoutStyles.column, styles.header, isFullWidth && styles.fullWidth]}>
      <IconButton
        icon="chevron-back"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <Column fill>
        <AppText variant="subheading" role="heading" maxFontSizeMultiplier={1.2}>
          {title}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
            {caption}
          </AppText>
        )}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.sm, columnGap: 12 },
  fullWidth: { maxWidth: '100%' },
});
