import { chromium } from "@playwright/test"
import { colors } from "@/theme/colors"
import { MARK } from "@/theme/mark"
import { chromiumOptions } from "./chromium"

/** `share` is how much of the picture's width the mark takes. */
const ICONS = [
  { file: "icon", size: 1024, share: 0.56, opaque: true },
  { file: "adaptive-icon", size: 1024, share: 0.4 },
  { file: "splash", size: 512, share: 0.6 },
  { file: "notification-icon", size: 96, share: 0.84 },
  { file: "favicon", size: 48, share: 0.75, opaque: true },
]

// The tick is cut out, since Android shows a notification icon by its outline alone.
const DRAWING = `<svg viewBox="0 0 ${MARK.size} ${MARK.size}" display="block">
  <mask id="tick">
    <rect width="100%" height="100%" fill="white" />
    <path d="${MARK.tick}" fill="none" stroke="black" stroke-width="${MARK.tickWidth}"
      stroke-linecap="round" stroke-linejoin="round" />
  </mask>
  <path d="${MARK.bubble}" fill="${colors.action}" mask="url(#tick)" />
</svg>`

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions())
  for (const { file, size, share, opaque } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } })
    const style = `margin:${(size * (1 - share)) / 2}px;background:${opaque ? colors.ground : "none"}`
    await page.setContent(`<body style="${style}">${DRAWING}</body>`)
    await page.screenshot({ path: `assets/${file}.png`, omitBackground: !opaque })
  }
  await browser.close()
}

void drawIcons()
