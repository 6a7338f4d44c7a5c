import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { ListRenderItem } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Deferred } from '../../components/Deferred';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Flex';
import { GroupItem } from '../../components/ListGroup';
import { Screen, ScreenFooter, useContentStyle } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { spacing } from '../../constants/spacing';
import { getMonthKey } from '../../domain/dates';
import type { WeightEntry } from '../../domain/userData';
import { useFormatter } from '../../hooks/useFormatter';
import { useOverlay } from '../../hooks/useOverlay';
import { useAppSelector } from '../../store/hooks';
import { selectWeightHistory } from '../../store/selectors/progressSelectors';
import { WeightRow } from './WeightRow';
import { WeightSheet } from './WeightSheet';

function isSameMonth(entry: WeightEntry, otherEntry: WeightEntry | undefined): boolean {
  return otherEntry !== undefined && getMonthKey(entry.date) === getMonthKey(otherEntry.date);
}

export function WeightHistoryScreen(): ReactElement {
  const { t, formatMonth } = useFormatter();
  const contentStyle = useContentStyle();
  const { openOverlay } = useOverlay();
  const entries = useAppSelector(selectWeightHistory);

  // `entries` is sorted from the latest date.
  const renderEntry: ListRenderItem<WeightEntry> = ({ item, index }) => {
    const previousEntry = entries[index + 1];
    const isFirst = !isSameMonth(item, entries[index - 1]);
    return (
      <>
        {isFirst && (
          <AppText variant="button" role="heading" style={styles.month}>
            {formatMonth(item.date)}
          </AppText>
        )}
        <GroupItem isFirst={isFirst} isLast={!isSameMonth(item, previousEntry)}>
          <WeightRow entry={item} previousEntry={previousEntry} />
        </GroupItem>
      </>
    );
  };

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

const styles = StyleSheet.create({ month: { paddingTop: spacing.md, paddingBottom: spacing.sm } });
