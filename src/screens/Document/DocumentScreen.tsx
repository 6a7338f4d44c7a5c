import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { Section } from '../../components/Section';
import { StackHeader } from '../../components/StackHeader';
import { useFormatter } from '../../hooks/useFormatter';
import type { ScreenProps } from '../../navigation/routes';

/** Terms, Privacy and Credits are screens, so that they open offline. */
export function DocumentScreen({ route }: ScreenProps<'Document'>): ReactElement {
  const { t } = useFormatter();
  const { title, sections } = t('documents', { returnObjects: true })[route.params.documentId];
  return (
    <Screen>
      <StackHeader title={title} />
      <ScreenScrollView>
        {Object.values<{ heading: string; body: string }>(sections).map(({ heading, body }) => (
          <Section key={heading} title={heading}>
            <AppText color="textMuted" maxFontSizeMultiplier={1.6} selectable>
              {body}
            </AppText>
          </Section>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
