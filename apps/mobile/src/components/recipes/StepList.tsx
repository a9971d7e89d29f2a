import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '../../theme/metrics'
import RowGroup from '../RowGroup'
import StepInstruction from './StepInstruction'

/** Read-only numbered steps. */
const StepList = ({ steps }: { steps: readonly string[] }) => (
  <RowGroup>
    {steps.map((text, index) => (
      <View key={index} accessible style={styles.row}>
        <StepInstruction number={index + 1} text={text} />
      </View>
    ))}
  </RowGroup>
)

export default memo(StepList)

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    flexDirection: 'row',
  },
})
