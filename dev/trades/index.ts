import { bakery } from "./bakery"
import { bikeShop } from "./bikeShop"
import { dogGroomer } from "./dogGroomer"
import { florist } from "./florist"
import { hairSalon } from "./hairSalon"
import { physiotherapy } from "./physiotherapy"
import { plumber } from "./plumber"
import { restaurant } from "./restaurant"
import { software } from "./software"
import { yogaStudio } from "./yogaStudio"

/** In alphabetical order. */
export const TRADES = [
  bakery,
  bikeShop,
  dogGroomer,
  florist,
  hairSalon,
  physiotherapy,
  plumber,
  restaurant,
  software,
  yogaStudio,
]

/** Every other trade, so that the measured half shares no business with the tuned one. */
export const TUNING_HALF = TRADES.filter((_, index) => index % 2 === 0)
export const HELD_OUT_HALF = TRADES.filter((_, index) => index % 2 === 1)
