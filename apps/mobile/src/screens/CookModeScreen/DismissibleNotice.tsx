import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../../components/Button'
import type { IconName } from '../../components/Icon'
import Notice from '../../components/Notice'
import { styles } from './styles'

export interface NoticeAction {
  label: string
  onPress: () => unknown
}

interface Props {
  icon: IconName
  title: string
  message: string
  action?: NoticeAction
  onDismiss: () => void
}

const DismissibleNotice = ({ action, onDismiss, ...content }: Props) => {
  const { t } = useTranslation()
  return (
    <Notice tone="accent" {...content}>
      <View style={styles.noticeActions}>
        {action && <Button variant="plain" {...action} />}
        <Button
          variant="plain"
          label={t('cook.dismissNotice')}
          onPress={onDismiss}
        />
      </View>
    </Notice>
  )
}

export default DismissibleNotice
