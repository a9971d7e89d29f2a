import { useEffect, useState } from 'react'
import { StyleSheet, useColorScheme, View } from 'react-native'
import Button from '../../src/components/Button'
import Card from '../../src/components/Card'
import Text from '../../src/components/Text'
import type { DialogRequest, DialogService } from '../../src/services/dialogs'
import { SPACING } from '../../src/theme/metrics'
import { THEMES, ThemeContext } from '../../src/theme/theme'

interface OpenDialog extends DialogRequest<string> {
  resolve(value: string | null): void
}

let presentDialog: ((dialog: OpenDialog) => void) | undefined

/** Shows dialogs in the mounted PreviewDialogHost, in place of system alerts. */
export const previewDialogs: DialogService = {
  show: (request) =>
    new Promise((resolve) =>
      presentDialog?.({ ...request, resolve } as OpenDialog)
    ),
}

const PreviewDialogHost = () => {
  const theme = THEMES[useColorScheme() === 'dark' ? 'dark' : 'light']
  const [dialog, setDialog] = useState<OpenDialog>()
  useEffect(() => {
    presentDialog = setDialog
  }, [])

  if (!dialog) return null

  const closeDialog = (value: string | null): void => {
    setDialog(undefined)
    dialog.resolve(value)
  }

  return (
    <ThemeContext value={theme}>
      <View
        testID="alert"
        role="alertdialog"
        aria-label={dialog.title}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      >
        <Card style={styles.card}>
          <Text variant="headline">{dialog.title}</Text>
          {!!dialog.message && <Text color="textMuted">{dialog.message}</Text>}
          {dialog.actions.map(({ value, label, isDestructive }) => (
            <Button
              key={value}
              label={label}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => closeDialog(value)}
            />
          ))}
          <Button
            label={dialog.cancelLabel}
            variant="neutral"
            onPress={() => closeDialog(null)}
          />
        </Card>
      </View>
    </ThemeContext>
  )
}

export default PreviewDialogHost

const styles = StyleSheet.create({
  backdrop: {
    padding: SPACING.xxl,
    justifyContent: 'center',
    backgroundColor: 'rgba(0, 0, 0, 0.5)',
  },
  card: { gap: SPACING.sm },
})
