import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Flex';
import { Icon } from '../../components/Icon';
import { layoutStyles } from '../../components/layoutStyles';
import { ListGroup } from '../../components/ListGroup';
import { listRowStyles } from '../../components/ListRow';
import { MealSummary } from '../../components/meals/MealSummary';
import { Pill } from '../../components/Pill';
import { Section } from '../../components/Section';
import { spacing } from '../../constants/spacing';
import type { DaySummary } from '../../domain/daySummary';
import type { PlanEntry } from '../../domain/planEntry';
import { findMiss } from '../../domain/planner/shortfall';
import { useEntryCaption } from '../../hooks/useEntryCaption';
import { useFormatter } from '../../hooks/useFormatter';
import type { PlanPreview } from '../../store/plannerRequests';

function PreviewEntry({
  entry,
  preview,
}: {
  entry: PlanEntry;
  preview: PlanPreview;
}): ReactElement {
  const { t } = useFormatter();
  const caption = useEntryCaption(entry, preview.weekEntries);
  const isNew = preview.newEntries.includes(entry);
  return (
    <View accessible style={[listRowStyles.row, styles.entry]}>
      <MealSummary
        meal={entry}
        caption={isNew ? caption : `${caption} · ${t('fill.alreadyPlanned')}`}
      />
    </View>
  );
}

export function PreviewDay({
  day,
  preview,
}: {
  day: DaySummary;
  preview: PlanPreview;
}): ReactElement {
  const { t, formatWeekday, formatIntake } = useFormatter();
  const isOnTarget = findMiss(day.planned, day.goal) === null;
  const color = isOnTarget ? 'primary' : 'warning';
  return (
    <View style={styles.day}>
      <Section
        title={formatWeekday(day.date)}
        accessory={
          <Row gap="xs" style={layoutStyles.shrink}>
            <Icon name={isOnTarget ? 'checkmark-circle' : 'alert-circle'} size={16} color={color} />
            <AppText
              variant="label"
              color={color}
              maxFontSizeMultiplier={1.5}
              style={layoutStyles.shrink}
            >
              {formatIntake(day.planned)}
            </AppText>
          </Row>
        }
      >
        {day.isHighDay && (
          <Pill icon="flash" text={t('plan.highDay')} color="warning" background="warningSurface" />
        )}
        <ListGroup>
          {day.entries.map(entry => (
            <PreviewEntry key={entry.id} entry={entry} preview={preview} />
          ))}
        </ListGroup>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { marginTop: spacing.sm },
  entry: { paddingHorizontal: 8, paddingVertical: 8 },
});
