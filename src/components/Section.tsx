import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../constants/spacing';
import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';
import { Column, Row } from './Flex';

interface SectionProps {
  title: string;
  /** Shown opposite the title. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function Section({ title, accessory, children }: SectionProps): ReactElement {
  return (
    <Column gap="sm" style={styles.section}>
      <Row wrap spread style={styles.header}>
        <AppText variant="subheading" role="heading" style={layoutStyles.shrink}>
          {title}
        </AppText>
        {accessory}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
  header: { rowGap: 0 },
});
