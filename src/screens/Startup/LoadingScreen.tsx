import type { ReactElement } from 'react';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { Screen } from '../../components/Screen';

export function LoadingScreen(): ReactElement {
  return (
    <Screen isFullBleed>
      <LoadingIndicator />
    </Screen>
  );
}
