import {
  MAX_COLLECTION_GIGABYTES,
  MAX_ENTRY_COUNT,
  MAX_ENTRY_MEGABYTES,
} from '../../domain/imports/collectionFile'

/** The values that the screen's messages interpolate. */
export const LIMITS = {
  gigabytes: MAX_COLLECTION_GIGABYTES,
  megabytes: MAX_ENTRY_MEGABYTES,
  thousands: MAX_ENTRY_COUNT / 1000,
}
