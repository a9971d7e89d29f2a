import { expect, test } from '../support/fixtures'
import { fillMeal, logMeal, swipeLeft } from '../support/meals'

const expectHomeAfterReload = async (app, total, stamps) => {
  const expectHome = async () => {
    await expect(
      app
        .getControl(/^Saved by cooking/)
        .getByText(total, { exact: true })
        .first()
    ).toBeVisible()
    await expect(app.getText(`${stamps} stamps`)).toBeVisible()
  }
  await expectHome()
  await app.reload()
  await expectHome()
}

test('AC01 onboarding leads to an empty Home', async ({ app }) => {
  await app.launch()
  await app.tap('Start saving')

  await expectHomeAfterReload(app, '$0.00', '0/10')
  await expect(
    app.getText('Cook your first meal to start saving')
  ).toBeVisible()
})

test('AC02 a meal adds its savings and a stamp', async ({ app }) => {
  await app.launchOnboarded()
  await app.tap('Log a meal')
  await fillMeal(app, 'Pad thai', '6', '34')
  await expect(app.getText('$28.00')).toBeVisible()
  await app.tap('Save meal')

  await expect(app.getText('You saved $28.00')).toBeVisible()
  await expectHomeAfterReload(app, '$28.00', '1/10')
})

test('AC03 a meal that cost more saves nothing', async ({ app }) => {
  await app.launchOnboarded()
  await app.tap('Log a meal')
  await fillMeal(app, 'Steak', '20', '15')
  await expect(app.getText('No saving on this one')).toBeVisible()
  await app.tap('Save meal')

  await expectHomeAfterReload(app, '$0.00', '0/10')
  await expect(app.getText('Today · no saving')).toBeVisible()
})

test('AC04 deleting a meal removes its savings and stamp', async ({ app }) => {
  await app.launchOnboarded()
  await logMeal(app, 'Pad thai', '6', '34')
  await logMeal(app, 'Risotto', '10', '40')

  await app.tap('History')
  await app.tap(/^Pad thai, Today/)
  await app.tap('Delete meal')
  await app.dismissToast()
  await app.tap('Back')

  await expectHomeAfterReload(app, '$30.00', '1/10')
})

test('AC05 redeeming a full book starts a new one', async ({ app }) => {
  await app.launch()
  for (let size = 10; size > 5; size -= 1) {
    await app.tap('Decrease Stamps in a book')
  }
  await app.tap('Start saving')
  for (const name of ['Soup', 'Curry', 'Tacos', 'Pizza']) {
    await logMeal(app, name, '6', '34', 'Yesterday')
  }
  await logMeal(app, 'Pad thai', '6', '34')

  await app.tap(/^5\/5 stamps/)
  await expect(app.getText('Book full · 5/5')).toBeVisible()
  await app.tap('Redeem treat')
  await app.tap('Enjoy my treat')
  await app.tap('Back')

  await expectHomeAfterReload(app, '$140.00', '0/5')
  await app.tap(/^0\/5 stamps/)
  await expect(app.getText('Today · 5 meals')).toBeVisible()
})

test(
  'a meal cooked before is logged in two taps',
  { tag: '@repeat-meal' },
  async ({ app, page }) => {
    await app.launchOnboarded()
    await logMeal(app, 'Pad thai', '6', '34', 'Yesterday')
    await page.evaluate(() => {
      globalThis.eventCounts = { pointerdown: 0, keydown: 0, input: 0 }
      for (const type of Object.keys(globalThis.eventCounts)) {
        addEventListener(type, () => (globalThis.eventCounts[type] += 1), true)
      }
    })

    await app.tap('Log Pad thai again')
    await expect(app.getField('Home cost')).toHaveValue('$6.00')
    await expect(app.getField('Restaurant price')).toHaveValue('$34.00')
    await app.tap('Save meal')

    await expect(app.getText('You saved $28.00')).toBeVisible()
    expect(await page.evaluate(() => globalThis.eventCounts)).toEqual({
      pointerdown: 2,
      keydown: 0,
      input: 0,
    })
    await expectHomeAfterReload(app, '$56.00', '2/10')
  }
)

test('a swipe deletes a meal, and Undo restores it', async ({ app, page }) => {
  await app.launchOnboarded()
  await logMeal(app, 'Risotto', '10', '40', 'Yesterday')
  await logMeal(app, 'Pad thai', '6', '34')
  await app.tap('History')

  await swipeLeft(page, app.getControl(/^Pad thai, Today/))
  await expect(app.getText('Deleted Pad thai')).toBeVisible()
  await expect(app.getControl(/^Risotto, Yesterday/)).toBeInViewport({
    ratio: 0.9,
  })
  await app.tap('Undo')
  await expect(app.getControl(/^Pad thai, Today/)).toBeInViewport({
    ratio: 0.9,
  })
})

test('the total counts up to a new amount', async ({ app, page }) => {
  await app.launchOnboarded()
  await app.getText('$0.00').evaluate((element) => {
    globalThis.shownTotals = []
    const observer = new MutationObserver(() =>
      globalThis.shownTotals.push(element.textContent)
    )
    observer.observe(element, {
      characterData: true,
      childList: true,
      subtree: true,
    })
  })

  await logMeal(app, 'Feast', '0', '1284.60')

  const readTotals = () => page.evaluate(() => globalThis.shownTotals)
  await expect.poll(async () => (await readTotals()).at(-1)).toBe('$1,284.60')
  expect((await readTotals()).length).toBeGreaterThan(1)
})

test('a new stamp comes to rest in its slot', async ({ app, page }) => {
  await app.launchOnboarded()
  await logMeal(app, 'Pad thai', '6', '34')
  await app.tap(/^1\/10 stamps/)

  const stamp = page.getByTestId('stamp').last()
  await expect(stamp).toHaveCSS('opacity', '1')
  await expect(stamp).toHaveCSS('transform', /^matrix\(0\.99/)
})
