import type { Transaction } from '../../src/database/database'
import type { SampleContext } from './sampleContext'

export const insertSampleMeals = async (
  _transaction: Transaction,
  _context: SampleContext
): Promise<void> => {}
