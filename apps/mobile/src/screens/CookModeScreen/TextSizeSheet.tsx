import { useTranslation } from 'react-i18next'
import Row from '../../components/Row'
import RowGroup from '../../components/RowGroup'
import Sheet from '../../components/Sheet'
import Stepper from '../../components/Stepper'
import { useAppDispatch } from '../../store/hooks'
import {
  preferencesChanged,
  useStoredPreferences,
} from '../../store/preferences'

/** The scale changes in steps of 20%, from 80% to 180%. */
const LEVELS_PER_UNIT = 5
const MIN_LEVEL = 4
const MAX_LEVEL = 9

const TextSizeSheet = ({ onClose }: { onClose: () => void }) => {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { cookTextScale } = useStoredPreferences()

  const setLevel = (level: number): void => {
    dispatch(preferencesChanged({ cookTextScale: level / LEVELS_PER_UNIT }))
  }

  return (
    <Sheet title={t('cook.textSize.title')} onClose={onClose}>
      <RowGroup>
        <Row
          title={t('cook.textSize.label')}
          trailing={
            <Stepper
              label={t('cook.textSize.title')}
              value={Math.round(cookTextScale * LEVELS_PER_UNIT)}
              valueText={t('cook.textSize.percent', {
                percent: Math.round(cookTextScale * 100),
              })}
              min={MIN_LEVEL}
              max={MAX_LEVEL}
              onChange={setLevel}
            />
          }
        />
      </RowGroup>
    </Sheet>
  )
}

export default TextSizeSheet
