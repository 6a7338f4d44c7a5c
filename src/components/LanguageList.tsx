import type { ReactElement } from 'react';
import { LANGUAGES } from '../domain/language';
import { useFormatter } from '../hooks/useFormatter';
import { LANGUAGE_NAMES } from '../i18n/getI18n';
import { useAppDispatch } from '../store/hooks';
import { setLanguage } from '../store/slices/settingsSlice';
import { ChoiceList } from './ChoiceList';

export function LanguageList(): ReactElement {
  const { t, language } = useFormatter();
  const dispatch = useAppDispatch();
  return (
    <ChoiceList
      label={t('me.language')}
      choices={LANGUAGES}
      value={language}
      getChoiceLabel={choice => LANGUAGE_NAMES[choice]}
      onChange={choice => dispatch(setLanguage(choice))}
    />
  );
}
