import type { Transaction } from '../../src/database/database'
import type { SampleContext } from './sampleContext'

export const insertSampleRecipes = async (
  _transaction: Transaction,
  _context: SampleContext
): Promise<void> => {}
