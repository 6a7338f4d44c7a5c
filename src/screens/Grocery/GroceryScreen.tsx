import type { ReactElement } from 'react';
import { useStore } from 'react-redux';
import { Button, TextButton } from '../../components/Button';
import { Deferred } from '../../components/Deferred';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ProOffer } from '../../components/plan/ProOffer';
import { ReadOnlyNotice } from '../../components/plan/ReadOnlyNotice';
import { WeekHeader } from '../../components/plan/WeekHeader';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Flex';
import { MAX_CUSTOM_ITEMS_PER_WEEK } from '../../domain/userData';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useFormatter } from '../../hooks/useFormatter';
import { useOverlay } from '../../hooks/useOverlay';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useAppSelector } from '../../store/hooks';
import { selectGroceryAccess, selectGroceryList } from '../../store/selectors/grocerySelectors';
import { selectSelectedWeek } from '../../store/selectors/planSelectors';
import { selectSelectedWeekStart } from '../../store/selectors/sessionSelectors';
import type { RootState } from '../../store/types';
import { CustomItemSheet } from './CustomItemSheet';
import { GroceryListView } from './GroceryListView';
import { GrocerySummary } from './GrocerySummary';
import { buildShareText } from './groceryText';

function WeekGroceries({ isEditable }: { isEditable: boolean }): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const store = useStore<RootState>();
  const navigation = useAppNavigation();
  const { sharing } = useServices();
  const { openOverlay } = useOverlay();
  const showToast = useToast();
  const weekStart = useFocusedSelector(selectSelectedWeekStart);
  const list = useFocusedSelector(selectGroceryList);
  const customItemCount = useFocusedSelector(state => selectSelectedWeek(state).customItems.length);
  const isEmpty = list.sections.length === 0 && list.atHomeRows.length === 0;

  const shareList = (): void => {
    sharing
      .shareText(buildShareText(store.getState(), formatter))
      .catch(() => showToast({ message: t('common.shareFailed'), tone: 'error' }));
  };
  const addItem = (): void => {
    if (customItemCount < MAX_CUSTOM_ITEMS_PER_WEEK)
      openOverlay(<CustomItemSheet weekStart={weekStart} />);
    else
      showToast({
        message: t('grocery.itemLimit', { max: MAX_CUSTOM_ITEMS_PER_WEEK }),
        tone: 'info',
      });
  };

  const header = (
    <Column gap="sm">
      {!isEditable && <ReadOnlyNotice />}
      {isEmpty ? (
        <EmptyState
          icon="basket-outline"
          title={t('grocery.emptyTitle')}
          message={t('grocery.emptyMessage')}
        >
          <Button
            label={t('grocery.openPlan')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Plan' })}
          />
          {isEditable && <TextButton icon="add" label={t('grocery.addItem')} onPress={addItem} />}
        </EmptyState>
      ) : (
        <GrocerySummary list={list} />
      )}
      {isEditable && !isEmpty && (
        <Button variant="secondary" icon="add" label={t('grocery.addItem')} onPress={addItem} />
      )}
    </Column>
  );

  return (
    <Screen>
      <WeekHeader title={t('tabs.grocery')}>
        <IconButton
          icon="share-outline"
          label={t('grocery.share')}
          isDisabled={isEmpty}
          onPress={shareList}
        />
      </WeekHeader>
      <Deferred>
        <GroceryListView
          key={weekStart}
          list={list}
          weekStart={weekStart}
          isEditable={isEditable}
          header={header}
        />
      </Deferred>
    </Screen>
  );
}

export function GroceryScreen(): ReactElement {
  const { t } = useFormatter();
  const access = useAppSelector(selectGroceryAccess);
  if (access !== 'locked') return <WeekGroceries isEditable={access === 'editable'} />;
  return (
    <ProOffer
      tabTitle={t('tabs.grocery')}
      headline={t('pro.groceryTitle')}
      benefits={[
        { icon: 'calculator-outline', text: t('pro.groceryBenefitSum') },
        { icon: 'basket-outline', text: t('pro.groceryBenefitAisle') },
        { icon: 'share-outline', text: t('pro.groceryBenefitShare') },
      ]}
    />
  );
}
