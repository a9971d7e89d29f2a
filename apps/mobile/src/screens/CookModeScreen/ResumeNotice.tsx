import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../../components/Button'
import Text from '../../components/Text'
import { styles } from './styles'

const ResumeNotice = ({ onStartOver }: { onStartOver: () => void }) => {
  const { t } = useTranslation()
  return (
    <View style={styles.resumeNotice}>
      <Text variant="caption" color="textMuted" style={styles.rowText}>
        {t('cook.resumed')}
      </Text>
      <Button
        variant="plain"
        label={t('cook.startOver')}
        onPress={onStartOver}
      />
    </View>
  )
}

export default ResumeNotice
