import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import Icon from '../../components/Icon'
import ProgressBar from '../../components/ProgressBar'
import StampSlots from '../../components/savings/StampSlots'
import Text from '../../components/Text'
import Touchable from '../../components/Touchable'
import type { StampBook } from '../../domain/savings/stamps'
import { SPACING } from '../../theme/metrics'
import { useStyles } from './styles'

const MIN_SLOT_SIZE = 22
const MAX_SLOT_SIZE = 40

const getHintKey = ({ isFull, stamps }: StampBook) => {
  if (isFull) return 'fullHint'
  return stamps.length === 0 ? 'emptyHint' : 'fillingHint'
}

/** The current book as one row of slots, or as a bar where they do not fit. */
const StampCard = ({ book }: { book: StampBook }) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useNavigation()
  const { size, treatName } = book
  const stampCount = book.stamps.length

  const rowWidth = useWindowDimensions().width - 4 * SPACING.lg
  const slotSize = (rowWidth - (size - 1) * SPACING.xs) / size
  const progress = t('savings.book.progress', { stampCount, size })
  const hint = t(`savings.book.${getHintKey(book)}`, {
    treatName,
    count: size - stampCount,
  })

  return (
    <Touchable
      aria-label={`${progress}, ${hint}`}
      onPress={() => navigation.navigate('StampBook')}
      style={styles.stampCard}
    >
      <View style={styles.cardHeading}>
        <View style={styles.stampText}>
          <Text variant="bodyStrong">{progress}</Text>
          <Text
            variant={book.isFull ? 'captionStrong' : 'caption'}
            color={book.isFull ? 'accent' : 'textMuted'}
            style={styles.bounded}
          >
            {hint}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </View>
      {slotSize >= MIN_SLOT_SIZE ? (
        <StampSlots
          book={book}
          slotSize={Math.min(slotSize, MAX_SLOT_SIZE)}
          style={styles.stampSlots}
        />
      ) : (
        <ProgressBar
          label={progress}
          progress={stampCount / size}
          color="accent"
        />
      )}
    </Touchable>
  )
}

export default StampCard
