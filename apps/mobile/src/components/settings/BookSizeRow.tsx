import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { MAX_BOOK_SIZE, MIN_BOOK_SIZE } from '../../domain/preferences'
import Row from '../Row'
import Stepper from '../Stepper'

interface Props {
  leading?: ReactNode
  size: number
  onChange: (size: number) => void
}

const BookSizeRow = ({ leading, size, onChange }: Props) => {
  const { t } = useTranslation()
  return (
    <Row
      leading={leading}
      title={t('settings.bookSize')}
      trailing={
        <Stepper
          label={t('settings.bookSize')}
          value={size}
          min={MIN_BOOK_SIZE}
          max={MAX_BOOK_SIZE}
          onChange={onChange}
        />
      }
    />
  )
}

export default BookSizeRow
