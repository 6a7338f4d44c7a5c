import type { ReactElement } from 'react';
import { useLayout } from '../hooks/useLayout';
import { AppText } from './AppText';
import { listRowStyles } from './ListRow';
import { RoundTick } from './RoundTick';
import { Touchable } from './Touchable';

interface TickRowProps {
  label: string;
  role: 'checkbox' | 'radio';
  isTicked: boolean;
  onPress: () => void;
}

export function TickRow({ label, role, isTicked, onPress }: TickRowProps): ReactElement {
  const { maxNameScale } = useLayout();
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={isTicked}
      onPress={onPress}
      style={listRowStyles.row}
    >
      <RoundTick isTicked={isTicked} />
      <AppText maxFontSizeMultiplier={maxNameScale} style={listRowStyles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}
