import { expect, test } from '../support/fixtures'

test(
  'a recipe is written, planned, shopped for, cooked and logged',
  { tag: '@kitchen-loop' },
  async ({ app, page }) => {
    await app.launchOnboarded()
    await page.context().setOffline(true)

    await test.step('write', async () => {
      await app.tap('Recipes')
      await app.tap(/^Add (a )?recipe$/)
      await app.tap(/^Manual/)
      await app.fill('Title', 'Lemon rice')
      await app.fill('Add ingredients', '200 g rice\n1 lemon, juiced')
      await app.fill('Add steps', 'Boil the rice.\nStir in the lemon juice.')
      await app.tap('Save recipe')
    })

    await test.step('plan', async () => {
      await app.tap('Add to plan')
      await app.tap('Increase Servings')
      await app.tap('Add to Wednesday')
      await app.dismissToast()
      await app.tap('Back')
      await app.tap('Planner')
      await expect(app.getText('3 servings')).toBeVisible()
    })

    await test.step('shop', async () => {
      await app.tap(/^Shopping list · 2 to buy/)
      for (const [item, name, quantity, price] of [
        ['rice 300 g', 'rice', '500', '1.50'],
        ['lemon 2', 'lemon', '2', '1.20'],
      ]) {
        await app.tap(`${item}, Lemon rice`)
        await app.tap(`Add a price for ${name}`)
        await app.fill('Amount bought', quantity)
        await app.fill('Price paid', price)
        await app.tap('Save price')
      }
      await expect(app.getText('2 of 2 in the basket')).toBeVisible()
      await expect(app.getText('About $2.10')).toBeVisible()
    })

    await test.step('cook', async () => {
      await app.tap('Home')
      await app.tap('Cook Lemon rice')
      await expect(app.getText('Boil the rice.')).toBeVisible()
      await app.tap('Next')
      await app.tap('Finish')
      await app.tap('Log this meal')
    })

    await test.step('log', async () => {
      await expect(app.getField('Home cost')).toHaveValue('$1.80')
      await app.fill('Restaurant price', '30')
      await app.tap('Save meal')
      await expect(app.getControl("Today's plan is cooked")).toBeVisible()
      await app.tap('Planner')
      await expect(app.getText('Cooked · saved $28.20')).toBeVisible()
    })
  }
)
