import Icon, { type IconName } from './Icon'
import Row from './Row'

interface Props {
  icon: IconName
  title: string
  subtitle?: string
  isDestructive?: boolean
  onPress: () => unknown
}

/** One action in a sheet. */
const ActionRow = ({ icon, isDestructive, ...rowProps }: Props) => (
  <Row
    leading={<Icon name={icon} color={isDestructive ? 'danger' : 'accent'} />}
    titleColor={isDestructive ? 'danger' : undefined}
    trailing={null}
    {...rowProps}
  />
)

export default ActionRow
