import type { PlanEntry } from '../../../src/domain/planEntry';
import { addDays, getDayNumber, listWeekDates } from './calendar';
import { INGREDIENTS_BY_ID, sumField } from './catalogue';
import { isPro } from './model';
import type { Facts, Model } from './model';
import { listAmounts, sumWeekGrams } from './plan';

/** What the screens derive from the facts. */
export interface Figures {
  today: string;
  isPro: boolean;
  /** The seven days of the selected week. */
  days: Record<string, string | number>[];
  /** `<aisle>/<ingredient id>`, in the order shown. */
  groceryRows: { key: string; grams: number }[];
  groceryTotalEur: number;
  streak: number;
  kgPerWeek: number | null;
  suggestedKcalChange: number | null;
}

const AISLES = ['produce', 'meat_fish', 'dairy', 'bakery', 'dry_goods', 'frozen', 'condiments'];

const COLLATORS = {
  en: new Intl.Collator('en'),
  fr: new Intl.Collator('fr'),
  es: new Intl.Collator('es'),
  de: new Intl.Collator('de'),
};

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Rounds ties up, also when float error leaves `value` just under the tie. */
export function roundHalfUp(value: number): number {
  return Math.floor(value + 0.5 + 1e-9);
}

const getKcal = (entry: PlanEntry): number =>
  entry.kind === 'quick' ? entry.kcal : sumField(listAmounts(entry), 'kcalPer100g') / 100;
const getProtein = (entry: PlanEntry): number =>
  entry.kind === 'quick' ? entry.protein : sumField(listAmounts(entry), 'proteinPer100g') / 100;

function calculateDay({ entries, highDays, settings }: Facts, date: string): Figures['days'][0] {
  const dayEntries = entries.filter(entry => entry.date === date);
  const protein = sumValues(dayEntries.map(getProtein));
  const percent = (100 * roundHalfUp(protein)) / settings.proteinGoal;
  const factor = highDays.includes(date) ? 1.2 : 1;
  return {
    date,
    kcal: sumValues(dayEntries.map(getKcal)),
    protein,
    eatenProtein: sumValues(dayEntries.filter(entry => entry.cooked).map(getProtein)),
    kcalGoal: roundHalfUp((settings.kcalGoal + settings.goalAdjustment) * factor),
    proteinStatus: percent < 80 ? 'under' : percent > 110 ? 'over' : 'onTarget',
  };
}

function calculateGroceries({ facts, selectedWeek }: Model) {
  const { language, alwaysAtHomeIngredientIds } = facts.settings;
  const rows = Object.entries(sumWeekGrams(facts, selectedWeek))
    .filter(([ingredientId]) => !alwaysAtHomeIngredientIds.includes(ingredientId))
    .map(([ingredientId, grams]) => {
      const { aisle, names } = INGREDIENTS_BY_ID[ingredientId];
      return { ingredientId, grams, aisle, name: names[language] ?? names.en };
    })
    .sort(
      (first, second) =>
        AISLES.indexOf(first.aisle) - AISLES.indexOf(second.aisle) ||
        COLLATORS[language].compare(first.name, second.name),
    );
  return {
    groceryRows: rows.map(row => ({ key: `${row.aisle}/${row.ingredientId}`, grams: row.grams })),
    groceryTotalEur: roundHalfUp(sumField(rows, 'pricePerKgEur') / 100) / 10,
  };
}

function calculateStreak({ facts, today }: Model): number {
  const loggedDates = new Set(facts.cookLogs.map(log => log.date));
  const lastDate = loggedDates.has(today) ? today : addDays(today, -1);
  let dayCount = 0;
  while (loggedDates.has(addDays(lastDate, -dayCount))) dayCount += 1;
  return dayCount;
}

/** The weights from `maxAge` to `minAge` days old, as whole days and whole tenths of a kilogram. */
function listPoints({ facts, today }: Model, minAge: number, maxAge: number) {
  return facts.weights
    .map(({ date, kg }) => ({
      x: getDayNumber(date) - getDayNumber(today),
      y: Math.round(kg * 10),
    }))
    .filter(({ x }) => -x >= minAge && -x <= maxAge);
}

/** The sums are integers, so the one division decides every threshold exactly. */
function calculateKgPerWeek(model: Model): number | null {
  const points = listPoints(model, 0, 13);
  if (points.length < 4) return null;
  const sumX = sumValues(points.map(({ x }) => x));
  const sumY = sumValues(points.map(({ y }) => y));
  const sumXY = sumValues(points.map(({ x, y }) => x * y));
  const sumXX = sumValues(points.map(({ x }) => x * x));
  return (7 * (points.length * sumXY - sumX * sumY)) / (10 * (points.length * sumXX - sumX ** 2));
}

function findKcalChange(model: Model): number | null {
  const kgPerWeek = calculateKgPerWeek(model);
  const days = listPoints(model, 0, 13).map(({ x }) => x);
  if (kgPerWeek === null || Math.max(...days) - Math.min(...days) < 7) return null;

  const { focus } = model.facts.settings;
  if (kgPerWeek < -1 || (focus === 'bulk' && kgPerWeek < 0.1)) return 100;
  const hasOldWeight = listPoints(model, 13, 20).length > 0;
  return focus === 'cut' && kgPerWeek > -0.25 && hasOldWeight ? -100 : null;
}

export function suggestKcalChange(model: Model): number | null {
  const { kcalGoal, goalAdjustment, suggestionResumeDate } = model.facts.settings;
  const kcalChange = findKcalChange(model);
  const isPaused = suggestionResumeDate !== null && model.today < suggestionResumeDate;
  if (kcalChange === null || isPaused) return null;
  const newAdjustment = goalAdjustment + kcalChange;
  return Math.abs(newAdjustment) <= 500 && kcalGoal + newAdjustment >= 1200 ? kcalChange : null;
}

export function calculateFigures(model: Model): Figures {
  return {
    today: model.today,
    isPro: isPro(model),
    days: listWeekDates(model.selectedWeek).map(date => calculateDay(model.facts, date)),
    ...calculateGroceries(model),
    streak: calculateStreak(model),
    kgPerWeek: calculateKgPerWeek(model),
    suggestedKcalChange: suggestKcalChange(model),
  };
}
