import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import Button from '../../components/Button'
import Card from '../../components/Card'
import ProgressBar from '../../components/ProgressBar'
import StampSlots from '../../components/savings/StampSlots'
import Text from '../../components/Text'
import type { StampBook } from '../../domain/savings/stamps'
import { useFormat } from '../../hooks/useFormat'
import { SPACING } from '../../theme/metrics'
import { SLOT_GAP, styles } from './styles'

interface Props {
  book: StampBook
  onRedeem: () => Promise<void>
}

const MAX_SLOT_SIZE = 72

const getColumnCount = (bookSize: number): number => {
  if (bookSize <= 6 || bookSize === 9) return 3
  return bookSize <= 12 || bookSize === 16 ? 4 : 5
}

const BookCard = ({ book, onRedeem }: Props) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatMoney } = useFormat()
  const { size, isFull, pendingCount } = book
  const stampCount = book.stamps.length

  const columnCount = getColumnCount(size)
  const gapsWidth = (columnCount - 1) * SLOT_GAP
  const cardWidth = useWindowDimensions().width - 4 * SPACING.lg
  const slotSize = Math.min(
    MAX_SLOT_SIZE,
    Math.floor((cardWidth - gapsWidth) / columnCount)
  )
  // The extra point absorbs rounding to device pixels, which would wrap a slot.
  const gridWidth = columnCount * slotSize + gapsWidth + 1
  const remaining = t('savings.book.remaining', { count: size - stampCount })

  return (
    <Card style={styles.bookCard}>
      <View style={styles.bookHeading}>
        <Text
          variant="label"
          color={isFull ? 'accent' : 'textMuted'}
          align="center"
        >
          {t(`savings.book.${isFull ? 'fullStatus' : 'progress'}`, {
            stampCount,
            size,
          })}
        </Text>
        <Text role="heading" variant="title" align="center">
          {book.treatName}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {stampCount === 0
            ? t('savings.book.emptyMessage')
            : t('savings.book.savings', {
                count: stampCount,
                amount: formatMoney(book.savings),
              })}
        </Text>
      </View>
      <StampSlots
        book={book}
        slotSize={slotSize}
        style={[styles.grid, { width: gridWidth }]}
      />
      {isFull ? (
        <Button
          icon="gift"
          label={t('savings.book.redeem')}
          onPress={onRedeem}
        />
      ) : (
        <>
          <View style={styles.progress}>
            <ProgressBar
              label={remaining}
              progress={stampCount / size}
              color="accent"
            />
            <Text
              aria-hidden
              variant="caption"
              color="textMuted"
              align="center"
            >
              {remaining}
            </Text>
          </View>
          <Button
            variant="secondary"
            icon="add"
            label={t('savings.logMeal')}
            onPress={() => navigation.navigate('LogMeal')}
          />
        </>
      )}
      {pendingCount > 0 && (
        <Text variant="caption" color="textMuted" align="center">
          {t('savings.book.pending', { count: pendingCount })}
        </Text>
      )}
    </Card>
  )
}

export default BookCard
