import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import type { ListRenderItem } from 'react-native';
import { Button } from '../../components/Button';
import { Deferred } from '../../components/Deferred';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Flex';
import { GroupItem } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen, ScreenFooter, useContentStyle } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { WeightEntry } from '../../domain/userData';
import { useFormatter } from '../../hooks/useFormatter';
import { useOverlay } from '../../hooks/useOverlay';
import { useAppSelector } from '../../store/hooks';
import { selectWeightHistory } from '../../store/selectors/progressSelectors';
import { WeightSheet } from './WeightSheet';

export function WeightHistoryScreen(): ReactElement {
  const { t, formatBodyWeight, formatDate, formatShortWeekday } = useFormatter();
  const contentStyle = useContentStyle();
  const { openOverlay } = useOverlay();
  const entries = useAppSelector(selectWeightHistory);

  const renderEntry: ListRenderItem<WeightEntry> = ({ item, index }) => (
    <GroupItem isFirst={index === 0} isLast={index === entries.length - 1}>
      <ListRow
        label={formatBodyWeight(item.kg)}
        value={`${formatShortWeekday(item.date)} ${formatDate(item.date)}`}
        onPress={() => openOverlay(<WeightSheet entry={item} />)}
      />
    </GroupItem>
  );

  return (
    <Screen>
      <StackHeader title={t('weight.history')} />
      <Deferred placeholder={<Column fill />}>
        <FlatList
          data={entries}
          keyExtractor={entry => entry.date}
          renderItem={renderEntry}
          initialNumToRender={14}
          windowSize={5}
          ListEmptyComponent={
            <EmptyState
              icon="scale-outline"
              title={t('weight.historyEmptyTitle')}
              message={t('weight.historyEmptyMessage')}
            />
          }
          contentContainerStyle={contentStyle}
        />
      </Deferred>
      <ScreenFooter>
        <Button icon="add" label={t('weight.add')} onPress={() => openOverlay(<WeightSheet />)} />
      </ScreenFooter>
    </Screen>
  );
}
