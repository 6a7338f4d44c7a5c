import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Flex';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, spacing } from '../../constants/spacing';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';

const DOCUMENT_IDS = ['terms', 'privacy'] as const;

export function DocumentLinks(): ReactElement {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  return (
    <Row wrap style={styles.links}>
      {DOCUMENT_IDS.map(documentId => (
        <Touchable
          key={documentId}
          label={t(`documents.${documentId}.title`)}
          onPress={() => navigation.navigate('Document', { documentId })}
          style={styles.link}
        >
          <AppText
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={1.5}
            style={styles.label}
          >
            {t(`documents.${documentId}.title`)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center', columnGap: spacing.md, rowGap: 0 },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
