import AxeBuilder from "@axe-core/playwright"
import { expect, test, type Page } from "@playwright/test"
import { sizes } from "@/theme/shapes"
import { timing } from "@/theme/timing"

/** Keeps a screenshot in `test-results/`, and checks access, width and the size of the targets. */
export async function inspect(page: Page, name: string) {
  await page.waitForTimeout(timing.slide)
  await page.screenshot({ path: test.info().outputPath(`${name}.png`) })

  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze()
  const serious = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`)
  expect.soft(serious, `axe on ${name}`).toEqual([])

  const misfits = await page.evaluate((touch) => {
    return [
      ...document.querySelectorAll("button, [tabindex='0'][role]:not(:empty), [dir]"),
    ].flatMap((element) => {
      const { width, height, right } = element.getBoundingClientRect()
      const tooSmall = element.matches("[tabindex]") && Math.round(Math.min(width, height)) < touch
      return width > 0 && (tooSmall || right > innerWidth) ? [element.textContent] : []
    })
  }, sizes.touch)
  expect.soft(misfits, `too small or cut off on ${name}`).toEqual([])
}
