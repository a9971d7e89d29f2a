import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../../components/Button'
import IconBadge from '../../components/IconBadge'
import Sheet from '../../components/Sheet'
import Text from '../../components/Text'
import type { RedeemedBook } from '../../domain/savings/stamps'
import { useFormat } from '../../hooks/useFormat'
import Confetti from './Confetti'
import { styles } from './styles'

interface Props {
  book: RedeemedBook
  onClose: () => void
}

const CelebrationSheet = ({ book, onClose }: Props) => {
  const { t } = useTranslation()
  const { formatMoney } = useFormat()
  return (
    <Sheet
      title={t('savings.book.celebration.title')}
      onClose={onClose}
      footer={
        <Button label={t('savings.book.celebration.close')} onPress={onClose} />
      }
    >
      <View aria-hidden style={styles.celebrationArt}>
        <Confetti />
        <IconBadge name="gift" size={104} />
      </View>
      <Text variant="title" align="center">
        {book.treatName}
      </Text>
      <Text color="textMuted" align="center">
        {t('savings.book.celebration.message', {
          count: book.size,
          amount: formatMoney(book.savings),
        })}
      </Text>
    </Sheet>
  )
}

export default CelebrationSheet
