import { ALLERGENS } from '../../domain/catalogue';
import { DIETS } from '../../domain/diet';
import { FILTER_IDS } from '../../domain/filters';
import { LANGUAGES } from '../../domain/language';
import { KCAL_GOAL_RULE, PROTEIN_GOAL_RULE } from '../../domain/numberInput';
import {
  FOCUSES,
  MAX_GOAL_ADJUSTMENT,
  MEALS_PER_DAY_CHOICES,
  THEME_SETTINGS,
  WEEKDAY_MINUTES_CHOICES,
} from '../../domain/settings';
import type { Settings } from '../../domain/settings';
import {
  isBoolean,
  isDateKey,
  isId,
  isInRange,
  isOneOf,
  parseRecord,
  parseSet,
} from './primitives';
import type { ReportInvalid } from './primitives';

const ADJUSTMENT_RANGE = { min: -MAX_GOAL_ADJUSTMENT, max: MAX_GOAL_ADJUSTMENT, decimalCount: 0 };

/** Reports each invalid field of `value`, and takes that field from `defaults`. */
export function parseSettings(
  value: unknown,
  defaults: Settings,
  reportInvalid: ReportInvalid,
): Settings {
  function createFieldReader<Group>(groupValue: unknown, groupDefaults: Group) {
    const fields = parseRecord(groupValue, reportInvalid);
    function readField<Name extends keyof Group & string>(
      name: Name,
      isValid: (field: unknown) => field is Group[Name],
    ): Group[Name] {
      const field = fields[name];
      if (isValid(field)) return field;
      reportInvalid(field);
      return groupDefaults[name];
    }
    function readSet<Item>(name: keyof Group & string, isValid: (item: unknown) => item is Item) {
      return parseSet(fields[name], isValid, reportInvalid);
    }
    return { fields, readField, readSet };
  }

  const { fields, readField, readSet } = createFieldReader(value, defaults);
  const diet = createFieldReader(fields.dietPreferences, defaults.dietPreferences);
  const planner = createFieldReader(fields.plannerOptions, defaults.plannerOptions);

  return {
    language: readField('language', field => isOneOf(field, LANGUAGES)),
    theme: readField('theme', field => isOneOf(field, THEME_SETTINGS)),
    kcalGoal: readField('kcalGoal', field => isInRange(field, KCAL_GOAL_RULE)),
    proteinGoal: readField('proteinGoal', field => isInRange(field, PROTEIN_GOAL_RULE)),
    focus: readField('focus', field => isOneOf(field, FOCUSES)),
    goalAdjustment: readField('goalAdjustment', field => isInRange(field, ADJUSTMENT_RANGE)),
    suggestionResumeDate: readField(
      'suggestionResumeDate',
      field => field === null || isDateKey(field),
    ),
    activeFilters: readSet('activeFilters', item => isOneOf(item, FILTER_IDS)),
    onboarded: readField('onboarded', isBoolean),
    dietPreferences: {
      diet: diet.readField('diet', field => isOneOf(field, DIETS)),
      excludedAllergens: diet.readSet('excludedAllergens', item => isOneOf(item, ALLERGENS)),
      dislikedIngredientIds: diet.readSet('dislikedIngredientIds', isId),
    },
    plannerOptions: {
      mealsPerDay: planner.readField('mealsPerDay', field =>
        isOneOf<number | null>(field, [null, ...MEALS_PER_DAY_CHOICES]),
      ),
      maxWeekdayMinutes: planner.readField('maxWeekdayMinutes', field =>
        isOneOf<number | null>(field, [null, ...WEEKDAY_MINUTES_CHOICES]),
      ),
      cookOnceEatTwice: planner.readField('cookOnceEatTwice', isBoolean),
    },
    alwaysAtHomeIngredientIds: readSet('alwaysAtHomeIngredientIds', isId),
  };
}
