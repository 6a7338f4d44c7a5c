import type { ReactElement } from 'react';
import { ChoiceList } from '../../components/ChoiceList';
import { LanguageList } from '../../components/LanguageList';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlay/Sheet';
import { Section } from '../../components/Section';
import { THEME_SETTINGS } from '../../domain/settings';
import type { ThemeSetting } from '../../domain/settings';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useOverlay } from '../../hooks/useOverlay';
import { LANGUAGE_NAMES } from '../../i18n/getI18n';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { setTheme } from '../../store/slices/settingsSlice';

function ThemeSheet(): ReactElement {
  const { t } = useFormatter();
  const dispatch = useAppDispatch();
  const { closeOverlay } = useOverlay();
  const theme = useAppSelector(state => state.settings.theme);
  // An open Android modal keeps the status bar of the theme in which it opened.
  const selectTheme = (choice: ThemeSetting): void => {
    dispatch(setTheme(choice));
    closeOverlay();
  };
  return (
    <Sheet title={t('me.theme')}>
      <ChoiceList
        label={t('me.theme')}
        choices={THEME_SETTINGS}
        value={theme}
        getChoiceLabel={choice => t(`me.themes.${choice}`)}
        onChange={selectTheme}
      />
    </Sheet>
  );
}

function LanguageSheet(): ReactElement {
  const { t } = useFormatter();
  return (
    <Sheet title={t('me.language')}>
      <LanguageList />
    </Sheet>
  );
}

export function SettingsSection(): ReactElement {
  const { t, language } = useFormatter();
  const navigation = useAppNavigation();
  const { openOverlay } = useOverlay();
  const theme = useAppSelector(state => state.settings.theme);
  const { diet, excludedAllergens, dislikedIngredientIds } = useAppSelector(
    state => state.settings.dietPreferences,
  );

  const exclusionCount = excludedAllergens.length + dislikedIngredientIds.length;
  const dietParts = [
    (diet !== 'any' || exclusionCount === 0) && t(`diet.diets.${diet}`),
    exclusionCount > 0 && t('diet.exclusionCount', { count: exclusionCount }),
  ];

  return (
    <Section title={t('me.settings')}>
      <ListGroup>
        <ListRow
          icon="nutrition-outline"
          label={t('diet.title')}
          value={dietParts.filter(Boolean).join(', ')}
          onPress={() => navigation.navigate('Diet')}
        />
        <ListRow
          icon="contrast-outline"
          label={t('me.theme')}
          value={t(`me.themes.${theme}`)}
          onPress={() => openOverlay(<ThemeSheet />)}
        />
        <ListRow
          icon="language-outline"
          label={t('me.language')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => openOverlay(<LanguageSheet />)}
        />
      </ListGroup>
    </Section>
  );
}
