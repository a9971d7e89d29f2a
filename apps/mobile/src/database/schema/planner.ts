import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { MEAL_SLOTS } from '../../domain/planner/planEntry'
import { recipes } from './recipes'

export const planEntries = sqliteTable(
  'plan_entries',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    slot: text({ enum: MEAL_SLOTS }).notNull(),
    recipeId: text().references(() => recipes.id),
    /** Set exactly when `recipeId` is null. */
    freeText: text(),
    servings: integer().notNull(),
    isSkipped: integer({ mode: 'boolean' }).notNull(),
    createdAt: text().notNull(),
  },
  (table) => [
    index('plan_entries_date').on(table.date),
    index('plan_entries_recipe').on(table.recipeId),
  ]
)
