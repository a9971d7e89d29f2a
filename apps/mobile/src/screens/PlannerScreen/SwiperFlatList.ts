import type { ComponentType } from 'react'
import type { SwiperFlatListProps } from 'react-native-swiper-flatlist/src/components/SwiperFlatList/SwiperFlatListProps'
import type { CalendarDay } from '../../domain/calendar'

// The package publishes TypeScript source that does not compile against React
// 19's types. An import would have tsc check it; require does not.
export const SwiperFlatList: ComponentType<SwiperFlatListProps<CalendarDay>> =
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  require('react-native-swiper-flatlist').SwiperFlatList
