import type { CalendarDay } from '../../src/domain/calendar'
import type { TaskContext } from '../../src/store/databaseApi'

/** `long` has long names and large amounts, to test layouts. */
export type SampleSet = 'typical' | 'long'

export interface SampleContext extends TaskContext {
  sampleSet: SampleSet
  /** Converts the samples' US cents to hundredths of the chosen currency. */
  exchangeRate: number
  today: CalendarDay
}
