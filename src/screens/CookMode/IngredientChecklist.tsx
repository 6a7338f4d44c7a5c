import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { listRowStyles } from '../../components/ListRow';
import { IngredientLine } from '../../components/meals/IngredientLine';
import { RoundTick } from '../../components/RoundTick';
import { Touchable } from '../../components/Touchable';
import type { IngredientAmount } from '../../domain/catalogue';
import { useFormatter } from '../../hooks/useFormatter';

interface IngredientChecklistProps {
  amounts: IngredientAmount[];
  tickedIds: string[];
  onToggle: (ingredientId: string) => void;
}

export function IngredientChecklist({
  amounts,
  tickedIds,
  onToggle,
}: IngredientChecklistProps): ReactElement {
  const { getIngredientName, formatIngredientGrams } = useFormatter();
  return (
    <ListGroup>
      {amounts.map(amount => {
        const isTicked = tickedIds.includes(amount.ingredientId);
        return (
          <Touchable
            key={amount.ingredientId}
            role="checkbox"
            label={`${getIngredientName(amount.ingredientId)}, ${formatIngredientGrams(amount.grams)}`}
            aria-checked={isTicked}
            onPress={() => onToggle(amount.ingredientId)}
            style={listRowStyles.row}
          >
            <RoundTick isTicked={isTicked} />
            <IngredientLine amount={amount} />
          </Touchable>
        );
      })}
    </ListGroup>
  );
}
