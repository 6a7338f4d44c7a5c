import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/spacing';
import type { Recipe } from '../../domain/catalogue';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFavourite } from '../../hooks/useFavourite';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import type { IconButtonVariant } from '../IconButton';
import { PhotoPage } from '../PhotoPage';
import { layoutStyles } from '../layoutStyles';
import { Column } from '../Flex';
import { RecipePhoto } from './RecipePhoto';

function HeartButton({
  recipeId,
  variant,
}: {
  recipeId: string;
  variant: IconButtonVariant;
}): ReactElement {
  const { t } = useFormatter();
  const [isFavourite, toggleFavourite] = useFavourite(recipeId);
  return (
    <IconButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      color={isFavourite ? 'favourite' : undefined}
      label={t('favourites.favourite')}
      variant={variant}
      isChecked={isFavourite}
      onPress={toggleFavourite}
    />
  );
}

interface MealPageProps {
  recipe: Recipe;
  hasHeart: boolean;
  /** Shown under the title. */
  subtitle?: ReactNode;
  /** Shown in the top bar once the photo has scrolled away. */
  barCaption?: string;
  footer: ReactNode;
  children: ReactNode;
}

/** A recipe's photo and title above `children`. */
export function MealPage({
  recipe,
  hasHeart,
  subtitle,
  barCaption,
  footer,
  children,
}: MealPageProps): ReactElement {
  const { t, getRecipeTitle } = useFormatter();
  const navigation = useAppNavigation();
  const { width, height } = useLayout();
  const title = getRecipeTitle(recipe);

  const renderBar = (isOverPhoto: boolean): ReactElement => {
    const variant = isOverPhoto ? 'onPhoto' : 'outlined';
    return (
      <>
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          variant={variant}
          onPress={() => navigation.goBack()}
        />
        {!isOverPhoto && (
          <Column fill aria-hidden>
            <AppText variant="label" isCentered maxFontSizeMultiplier={1}>
              {title}
            </AppText>
            {barCaption !== undefined && (
              <AppText variant="caption" color="textMuted" isCentered maxFontSizeMultiplier={1}>
                {barCaption}
              </AppText>
            )}
          </Column>
        )}
        {hasHeart ? (
          <HeartButton recipeId={recipe.id} variant={variant} />
        ) : (
          <View style={styles.spacer} />
        )}
      </>
    );
  };

  return (
    <PhotoPage
      photo={<RecipePhoto recipe={recipe} style={layoutStyles.fill} />}
      photoHeight={Math.min(width * 0.92, height * 0.44)}
      renderBar={renderBar}
      footer={footer}
    >
      <Column>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        {subtitle}
      </Column>
      {children}
    </PhotoPage>
  );
}

const styles = StyleSheet.create({ spacer: { width: MIN_TOUCH_SIZE } });
