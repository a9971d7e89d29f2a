import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Card from '../../components/Card'
import IconBadge from '../../components/IconBadge'
import Text from '../../components/Text'
import type { VoiceActivity } from '../../services/speech'
import { styles } from './styles'

const BADGES = {
  listening: { name: 'mic', tone: 'savings' },
  speaking: { name: 'volume-high', tone: 'accent' },
  paused: { name: 'hourglass-outline', tone: 'accent' },
} as const

const VoiceStatus = ({ activity }: { activity: VoiceActivity }) => {
  const { t } = useTranslation()
  // Not a live region: the recogniser would hear a screen reader list the commands.
  return (
    <Card style={styles.voiceStatus}>
      <IconBadge {...BADGES[activity]} />
      <View style={styles.rowText}>
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.4}>
          {t(`cook.voice.activity.${activity}`)}
        </Text>
        <Text
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={1.4}
          numberOfLines={3}
        >
          {t('cook.voice.commands')}
        </Text>
      </View>
    </Card>
  )
}

export default VoiceStatus
