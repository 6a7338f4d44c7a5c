import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChoiceList } from '../../components/ChoiceList';
import { Footnote } from '../../components/Footnote';
import { Notice } from '../../components/Notice';
import { Screen, ScreenFooter, ScreenScrollView } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Row } from '../../components/Flex';
import { StackHeader } from '../../components/StackHeader';
import { catalogue } from '../../data/catalogue';
import { ALLERGENS } from '../../domain/catalogue';
import { DIETS } from '../../domain/diet';
import { toggleItem } from '../../domain/toggleItem';
import { useFormatter } from '../../hooks/useFormatter';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectExcludedRecipeIds } from '../../store/selectors/recipeSelectors';
import { toggleDislikedIngredient, updateDietPreferences } from '../../store/slices/settingsSlice';

export function DietScreen({ navigation }: ScreenProps<'Diet'>): ReactElement {
  const { t, getIngredientName } = useFormatter();
  const dispatch = useAppDispatch();
  const { diet, excludedAllergens, dislikedIngredientIds } = useAppSelector(
    state => state.settings.dietPreferences,
  );
  const excludedCount = useAppSelector(state => selectExcludedRecipeIds(state).size);
  const total = catalogue.recipes.length;
  const knownDislikedIds = dislikedIngredientIds.filter(id => catalogue.ingredientsById.has(id));

  return (
    <Screen>
      <StackHeader
        title={t('diet.title')}
        caption={t('diet.available', { shown: total - excludedCount, total })}
      />
      <ScreenScrollView>
        <AppText color="textMuted" maxFontSizeMultiplier={1.5}>
          {t('diet.description')}
        </AppText>
        <ChoiceList
          label={t('diet.diet')}
          choices={DIETS}
          value={diet}
          getChoiceLabel={choice => t(`diet.diets.${choice}`)}
          onChange={choice => dispatch(updateDietPreferences({ diet: choice }))}
        />
        <Section title={t('diet.avoidAllergens')}>
          <Row wrap gap="xs">
            {ALLERGENS.map(allergen => (
              <Chip
                key={allergen}
                role="checkbox"
                icon="ellipse-outline"
                isExclusion
                label={t(`allergens.${allergen}`)}
                isSelected={excludedAllergens.includes(allergen)}
                onPress={() =>
                  dispatch(
                    updateDietPreferences({
                      excludedAllergens: toggleItem(excludedAllergens, allergen),
                    }),
                  )
                }
              />
            ))}
          </Row>
          <Footnote message={t('meal.allergenReminder')} />
        </Section>
        <Section title={t('diet.dislikes')}>
          {knownDislikedIds.length > 0 && (
            <Row wrap gap="xs">
              {knownDislikedIds.map(id => (
                <Chip
                  key={id}
                  role="button"
                  icon="close"
                  label={getIngredientName(id)}
                  spokenLabel={t('diet.removeDislike', { name: getIngredientName(id) })}
                  onPress={() => dispatch(toggleDislikedIngredient(id))}
                />
              ))}
            </Row>
          )}
          <Button
            variant="secondary"
            icon="add"
            label={t('diet.chooseDislikes')}
            onPress={() => navigation.navigate('DislikedIngredients')}
          />
        </Section>
      </ScreenScrollView>
      {excludedCount === total && (
        <ScreenFooter>
          <Notice message={t('diet.noMeals')} />
        </ScreenFooter>
      )}
    </Screen>
  );
}
