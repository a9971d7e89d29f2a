import { Children, isValidElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '../theme/metrics'
import RowGroupItem from './RowGroupItem'
import Text from './Text'

interface Props {
  title?: string
  footer?: string
  children: ReactNode
}

/** A card of rows with a hairline between each two. */
const RowGroup = ({ title, footer, children }: Props) => {
  const rows = Children.toArray(children).filter(isValidElement)
  return (
    <View>
      {title && (
        <Text
          role="heading"
          variant="label"
          color="textMuted"
          style={styles.title}
        >
          {title}
        </Text>
      )}
      {rows.map((row, index) => (
        <RowGroupItem
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
        >
          {row}
        </RowGroupItem>
      ))}
      {footer && (
        <Text variant="caption" color="textMuted" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  )
}

export default RowGroup

const styles = StyleSheet.create({
  title: { marginVertical: SPACING.sm },
  footer: { marginTop: SPACING.sm, marginHorizontal: SPACING.lg },
})
