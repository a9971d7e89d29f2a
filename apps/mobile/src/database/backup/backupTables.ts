import { createSelectSchema } from 'drizzle-zod'
import { z } from 'zod'
import { DISH_GLYPHS } from '../../domain/dishGlyph'
import { MAX_BOOK_SIZE, MIN_BOOK_SIZE } from '../../domain/preferences'
import * as schema from '../schema'

const instant = z.iso.datetime()
const day = z.iso.date()
const amount = z.int().min(0)
const servings = z.int().min(1)
const quantity = z.number().min(0)

/**
 * Each table of a backup, parents first, with the schema of its rows. Columns
 * that are derived from others are left out and computed again on restore.
 */
export const BACKUP_TABLES = {
  recipes: {
    table: schema.recipes,
    rowSchema: createSelectSchema(schema.recipes, {
      servings,
      costEstimate: () => amount,
      dietaryTags: z.array(z.string()),
      createdAt: instant,
      updatedAt: instant,
    }).omit({
      titleKey: true,
      searchText: true,
      tagTokens: true,
      sourceUrlKey: true,
      costSortKey: true,
      cookCount: true,
    }),
  },
  ingredients: {
    table: schema.ingredients,
    rowSchema: createSelectSchema(schema.ingredients, {
      quantity: () => quantity,
      quantityMax: () => quantity,
      cost: () => amount,
    }).omit({ priceKey: true, baseQuantity: true }),
  },
  steps: { table: schema.steps, rowSchema: createSelectSchema(schema.steps) },
  ingredientPrices: {
    table: schema.ingredientPrices,
    rowSchema: createSelectSchema(schema.ingredientPrices, {
      quantity: z.number().positive(),
      price: amount,
      updatedAt: instant,
    }).omit({ key: true, nameKey: true, baseQuantity: true }),
  },
  planEntries: {
    table: schema.planEntries,
    rowSchema: createSelectSchema(schema.planEntries, {
      date: day,
      servings,
      createdAt: instant,
    }),
  },
  manualShoppingItems: {
    table: schema.manualShoppingItems,
    rowSchema: createSelectSchema(schema.manualShoppingItems, {
      date: day,
      createdAt: instant,
    }),
  },
  shoppingChecks: {
    table: schema.shoppingChecks,
    rowSchema: createSelectSchema(schema.shoppingChecks, {
      date: day,
      quantity: () => quantity,
    }),
  },
  aisleCorrections: {
    table: schema.aisleCorrections,
    rowSchema: createSelectSchema(schema.aisleCorrections),
  },
  staples: {
    table: schema.staples,
    rowSchema: createSelectSchema(schema.staples),
  },
  meals: {
    table: schema.meals,
    rowSchema: createSelectSchema(schema.meals, {
      cookedAt: instant,
      day,
      servings,
      homeCost: amount,
      outsidePrice: amount,
      createdAt: instant,
      updatedAt: instant,
    }).omit({ nameKey: true, savings: true }),
  },
  stampBooks: {
    table: schema.stampBooks,
    rowSchema: createSelectSchema(schema.stampBooks, {
      size: z.int().min(MIN_BOOK_SIZE).max(MAX_BOOK_SIZE),
      startedAt: instant,
      redeemedAt: () => instant,
      savings: () => amount,
    }),
  },
  stamps: {
    table: schema.stamps,
    rowSchema: createSelectSchema(schema.stamps, {
      day,
      glyph: z.enum(DISH_GLYPHS),
      awardedAt: instant,
    }),
  },
}

export type TableName = keyof typeof BACKUP_TABLES

export const TABLE_NAMES = Object.keys(BACKUP_TABLES) as TableName[]

export type BackupRecords = {
  [Name in TableName]: z.infer<(typeof BACKUP_TABLES)[Name]['rowSchema']>[]
}
