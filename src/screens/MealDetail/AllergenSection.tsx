import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Footnote } from '../../components/Footnote';
import { Pill } from '../../components/Pill';
import { Section } from '../../components/Section';
import { Row } from '../../components/Flex';
import { catalogue } from '../../data/catalogue';
import type { IngredientAmount } from '../../domain/catalogue';
import { listAllergens } from '../../domain/diet';
import { useFormatter } from '../../hooks/useFormatter';

/** `amounts` includes the chosen boosters. */
export function AllergenSection({ amounts }: { amounts: IngredientAmount[] }): ReactElement {
  const { t } = useFormatter();
  const allergens = listAllergens(amounts, catalogue.ingredientsById);
  return (
    <Section title={t('meal.allergens')}>
      {allergens.length === 0 ? (
        <AppText>{t('meal.noAllergens')}</AppText>
      ) : (
        <Row wrap gap="xs">
          {allergens.map(allergen => (
            <Pill
              key={allergen}
              text={t(`allergens.${allergen}`)}
              color="text"
              background="track"
            />
          ))}
        </Row>
      )}
      <Footnote message={t('meal.allergenReminder')} />
    </Section>
  );
}
