import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import EmptyState from '../../components/EmptyState'
import IconBadge from '../../components/IconBadge'
import Row from '../../components/Row'
import RowGroupItem from '../../components/RowGroupItem'
import StatTiles from '../../components/StatTiles'
import Text from '../../components/Text'
import VirtualList from '../../components/VirtualList'
import type { CollectionReport } from '../../database/imports/importCollection'
import { SPACING } from '../../theme/metrics'
import { LIMITS } from './limits'

const CollectionReportView = ({ report }: { report: CollectionReport }) => {
  const { t } = useTranslation()
  const { outcome, importedCount, duplicateCount, failures } = report
  const message =
    outcome === 'complete'
      ? undefined
      : t(`imports.collection.outcomes.${outcome}`, LIMITS)
  const hasEntries = importedCount + duplicateCount + failures.length > 0

  if (!hasEntries && outcome !== 'stopped') {
    return (
      <ScrollView tabIndex={0} contentContainerStyle={styles.centered}>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t('imports.collection.refused')}
          message={message}
        />
      </ScrollView>
    )
  }

  const isSuccess = outcome === 'complete' && importedCount + duplicateCount > 0
  const summary = (
    <View>
      <EmptyState
        icon={isSuccess ? 'checkmark' : 'alert'}
        tone={isSuccess ? 'savings' : 'accent'}
        title={t('imports.collection.imported', { count: importedCount })}
        message={message}
      />
      <StatTiles
        stats={[
          {
            label: t('imports.collection.counts.imported'),
            value: String(importedCount),
            color: 'savings',
          },
          {
            label: t('imports.collection.counts.duplicate'),
            value: String(duplicateCount),
          },
          {
            label: t('imports.collection.counts.failed'),
            value: String(failures.length),
          },
        ]}
      />
      {failures.length > 0 && (
        <Text
          role="heading"
          variant="label"
          color="textMuted"
          style={styles.failuresTitle}
        >
          {t('imports.collection.failures')}
        </Text>
      )}
    </View>
  )

  if (failures.length === 0) {
    return (
      <ScrollView tabIndex={0} contentContainerStyle={styles.centered}>
        {summary}
      </ScrollView>
    )
  }

  return (
    <VirtualList
      tabIndex={0}
      data={failures}
      ListHeaderComponent={summary}
      contentContainerStyle={styles.list}
      renderItem={({ item, index }) => (
        <RowGroupItem
          isFirst={index === 0}
          isLast={index === failures.length - 1}
        >
          <Row
            title={item.name}
            subtitle={t(`imports.collection.entryErrors.${item.error}`)}
            leading={<IconBadge name="close" tone="danger" />}
          />
        </RowGroupItem>
      )}
    />
  )
}

export default CollectionReportView

const styles = StyleSheet.create({
  centered: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  failuresTitle: { marginTop: SPACING.xl, marginBottom: SPACING.sm },
})
