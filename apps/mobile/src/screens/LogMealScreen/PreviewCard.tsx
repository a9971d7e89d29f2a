import { View } from 'react-native'
import Text from '../../components/Text'
import { useStyles } from './styles'

interface Props {
  title: string
  detail: string | undefined
  amount?: string
  hasSavings?: boolean
}

const PreviewCard = ({ title, detail, amount, hasSavings }: Props) => {
  const styles = useStyles()
  const color = hasSavings ? 'savings' : 'textMuted'
  return (
    <View
      role="status"
      style={[styles.preview, hasSavings && styles.previewWithSavings]}
    >
      <View style={styles.previewText}>
        <Text variant="bodyStrong" color={hasSavings ? color : 'text'}>
          {title}
        </Text>
        <Text variant="caption" color={color}>
          {detail}
        </Text>
      </View>
      {amount && (
        <Text variant="amount" color={color}>
          {amount}
        </Text>
      )}
    </View>
  )
}

export default PreviewCard
