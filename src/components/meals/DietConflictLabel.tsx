import type { ReactElement } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../AppText';
import { Row } from '../Flex';
import { Icon } from '../Icon';
import { layoutStyles } from '../layoutStyles';

export function DietConflictLabel(): ReactElement {
  const { t } = useFormatter();
  return (
    <Row gap="xs">
      <Icon name="alert-circle" size={15} color="warning" />
      <AppText
        variant="captionStrong"
        color="warning"
        maxFontSizeMultiplier={1.5}
        style={layoutStyles.fill}
      >
        {t('meal.dietConflict')}
      </AppText>
    </Row>
  );
}
