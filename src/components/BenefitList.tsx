import type { ReactElement } from 'react';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { layoutStyles } from './layoutStyles';
import { Column, Row } from './Flex';

export interface Benefit {
  icon: IconName;
  text: string;
}

export function BenefitList({ benefits }: { benefits: Benefit[] }): ReactElement {
  return (
    <Column gap="sm">
      {benefits.map(({ icon, text }) => (
        <Row key={text}>
          <IconTile name={icon} size={30} />
          <AppText maxFontSizeMultiplier={1.6} style={layoutStyles.fill}>
            {text}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}
