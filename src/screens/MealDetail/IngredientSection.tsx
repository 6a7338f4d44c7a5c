import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { listRowStyles } from '../../components/ListRow';
import { IngredientLine } from '../../components/meals/IngredientLine';
import { Section } from '../../components/Section';
import type { IngredientAmount } from '../../domain/catalogue';
import { useFormatter } from '../../hooks/useFormatter';

interface IngredientSectionProps {
  amounts: IngredientAmount[];
  /** Shown above the list. */
  children?: ReactNode;
}

export function IngredientSection({ amounts, children }: IngredientSectionProps): ReactElement {
  const { t } = useFormatter();
  return (
    <Section
      title={t('meal.ingredients')}
      accessory={
        <AppText variant="caption" color="textMuted">
          {t('meal.weighHint')}
        </AppText>
      }
    >
      {children}
      <ListGroup>
        {amounts.map(amount => (
          <View key={amount.ingredientId} accessible style={[listRowStyles.row, styles.row]}>
            <IngredientLine amount={amount} />
          </View>
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 42 } });
